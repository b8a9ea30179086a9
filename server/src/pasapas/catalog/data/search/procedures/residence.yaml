- code: visa_validation
  cues:
    visa: 1.5
    visa_validation: 3
    visa|visa_validation + validate: 3.7
    visa + arrival: 2.5
    visa + register|online|visa_formality: 2.7
    passport|arrival + visa_formality: 2.3
    visa|passport + visa_formality + tax|online|arrival: 3.3
    immigration_office + arrival|visa_formality: 2.6
    validate + arrival|passport: 2.5
  examples:
    - I just landed with a long-stay visa, what must I do?
    - The consulate said to do something online within three months of arriving
    - How do I activate the sticker in my passport?
    - Do I have to register with OFII?
    - Where do I pay the tax stamp for my student visa?
    - Can I travel and come back if my visa isn’t validated?
    - Valider mon VLS-TS en ligne
    - Je suis arrivé avec un visa d’un an, quelle est la suite ?
    - Acheter le timbre fiscal et enregistrer mon visa long séjour
    - I flew in last week and was told my stay isn’t legal until I pay a fee online
    - The embassy gave me a leaflet about a formality after entry
    - Does my visa count as a residence permit once I register it?
    - Le consulat m’a parlé d’une formalité à faire dans les trois mois
    - Je viens d’atterrir, dois-je signaler mon entrée sur le territoire ?

- code: residence_permit_renewal
  cues:
    permit: 2
    immigration_office: 1.2
    permit|visa|visa_validation + renew|expiry: 3.8
    immigration_office + renew|expiry: 3.2
    card + renew|expiry: 2.3
    renew: 1.5
    ask_documents + expiry|renew: 2.6
  examples:
    - My residence permit expires in three months
    - My visa ends soon and I want to stay in France
    - I will study a second year, how do I extend my papers?
    - My card ran out and the préfecture hasn’t answered, can I keep working?
    - When do I apply for a new carte de séjour?
    - My first year is almost over and my contract continues, how do I remain legally?
    - Renouveler mon titre de séjour étudiant ou salarié
    - Mon visa se termine bientôt et je veux rester
    - Rendez-vous en préfecture pour une nouvelle carte et un récépissé
    - The date on my card is coming up and HR wants proof that I can still work
    - My right to stay is only good until June
    - I don’t want to become illegal when my year is up
    - Ma carte n’est valable que jusqu’en mars
    - Je continue mes études l’an prochain et mes papiers vont finir

- code: address_change
  cues:
    address: 1.8
    move: 1.6
    move + declare: 2.3
    move + home: 1.8
    address + change|move: 4
    move + permit|immigration_office: 3.2
    move + change: 2.6
  examples:
    - I moved to a new flat, who do I have to tell?
    - My residence card still shows my old address
    - We are moving from Lyon to Nantes next month
    - How do I tell all the offices where I live now?
    - My letters still go to my previous place, can mail be forwarded?
    - Je déménage dans une autre ville, qui prévenir ?
    - Changement d’adresse sur mon titre de séjour
    - Signaler mon nouveau domicile à la préfecture, à la Caf et aux impôts
    - We left our old place and now live in another département
    - I am leaving the student residence for a shared flat across town
    - My job transfers me to another city, what needs updating?
    - Je n’habite plus au même endroit
    - Nous quittons notre ville pour une autre, faire suivre le courrier
