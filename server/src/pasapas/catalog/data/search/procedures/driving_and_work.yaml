- code: driving_licence_exchange
  cues:
    licence: 2.7
    drive: 1.7
    drive + abroad: 2.2
    licence + exchange|abroad|drive: 3.6
  examples:
    - How do I swap my licence for a French one?
    - How long can I drive with my foreign licence?
    - Do I have to take the driving test again?
    - I passed my test back home, am I still allowed on the road after a year?
    - My car insurer says my license will stop being valid
    - Échanger mon permis de conduire étranger sur l’ANTS
    - Est-ce que je peux conduire avec le permis de mon pays ?
    - I have been driving for fifteen years and don’t want to retake the exam
    - Does my state have a reciprocal agreement with France?
    - A police officer said that my international permit is no longer enough
    - Dois-je repasser le code et l’examen ?
    - Mon travail exige un permis français

- code: vehicle_registration
  cues:
    vehicle_papers: 3.4
    vehicle: 1.8
    vehicle + abroad: 2.6
    vehicle + register|import|ownership|vehicle_papers: 3.6
  examples:
    - I brought my car from Germany and need French plates
    - I bought a used car, how do I put it in my name?
    - How do I get a carte grise?
    - The ANTS asks for a quitus fiscal for my motorbike
    - The seller gave me the crossed-out papers of the van
    - Immatriculer ma voiture étrangère en France
    - J’ai acheté un véhicule d’occasion, le mettre à mon nom
    - We came over in our own car and it still has its old number plates
    - The insurer wants French papers for the vehicle
    - Do I need customs clearance and a roadworthiness test for a shipped car?
    - Le vendeur m’a donné un code de cession, changer de titulaire
    - Je roule encore avec mes plaques étrangères

- code: traffic_fine
  cues:
    fine: 2
    traffic_offence: 3.2
    fine + traffic_offence|vehicle|drive: 4.2
  examples:
    - I got a speeding ticket, how do I pay?
    - A camera flashed me on the motorway
    - A letter says my car went through a red light but I wasn’t driving
    - The police stopped me for using my phone at the wheel, 135 euros
    - Will I lose points, and does the amount go up if I am late?
    - J’ai reçu un avis de contravention
    - Payer ou contester une amende pour excès de vitesse
    - J’ai trouvé un PV de stationnement sur ma voiture
    - A notice came in the post saying that I was doing 97 in an 80 zone
    - There was a slip under my wiper
    - I was pulled over and have to pay 90 euros within 15 days
    - La police m’a arrêté sur la route et j’ai reçu un avis à payer
    - Je roulais trop vite et j’ai vu un flash

- code: bank_account
  cues:
    right_to_account: 4
    bank|bank_details: 2
    french_account: 3
    account + open: 2.8
    bank|french_account|bank_details + open|refusal: 3.4
    account: 1.5
  examples:
    - How do I open a bank account in France?
    - Three banks have turned me away
    - My employer needs a RIB to pay my salary and I don’t have one
    - No bank will take me because I am American
    - The bank wants proof of address, but I need an account to get a flat
    - I have nowhere to receive my wages
    - Ouvrir un compte bancaire quand on est étranger
    - La banque refuse de m’ouvrir un compte
    - On me demande un RIB français partout
    - Phone and electricity companies won’t accept my foreign card for direct debits
    - I pay fees on every withdrawal and need somewhere local for my money
    - The branch wouldn’t take me as a customer and gave me no letter
    - Mon patron veut faire un virement mais je n’ai pas de compte
    - Je garde tout mon argent en espèces

- code: micro_entrepreneur
  cues:
    self_employment: 3.5
    business: 1.7
    business + start|register: 3
    business + declare|tax: 2.6
  examples:
    - I want to work as a freelancer
    - A client asks for an invoice with a SIRET
    - How do I legally sell what I make online?
    - I would like to give private lessons and charge for them
    - What is the simplest way to start a small business?
    - Can I bill companies for design or translation work on my visa?
    - Devenir auto-entrepreneur
    - Je veux me mettre à mon compte et créer ma micro-entreprise
    - Quel statut pour faire des livraisons ou vendre mes créations ?
    - People want to pay me for cakes, photos or coaching and I want to do it legally
    - I have started earning from small jobs with no employer
    - A company offers me work but not as an employee
    - I teach, consult and do odd jobs for several customers
    - Je fais du ménage ou de la coiffure chez des particuliers et je veux être en règle
    - Travailler seul, sans patron, et émettre des factures
