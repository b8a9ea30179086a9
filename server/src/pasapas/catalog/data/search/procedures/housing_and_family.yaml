- code: housing_aid
  cues:
    housing_aid: 3.7
    benefit_office: 1.6
    benefit_office + rent|home|rental|student|landlord: 3.3
    rent + benefit|expensive|cannot_pay|refund: 3.2
    home + benefit|expensive: 2.4
    student + benefit: 2.2
    home|rent + ask_cost + income|student: 2.5
  examples:
    - Can I get help paying my rent?
    - My flatmate gets money from the CAF every month for her room
    - How do I apply for APL as a student?
    - Rent takes half of my salary
    - The CAF wants my landlord to fill in a certificate
    - I heard that the state pays part of your housing
    - Demander l’aide au logement pour mon studio
    - Mon loyer est trop cher pour mes revenus
    - Est-ce que j’ai droit à quelque chose pour payer mon appartement ?
    - Other students in my building get part of their rent back
    - After paying for my room I have nothing left to live on
    - I just signed a lease, can I claim anything?
    - Mes voisins reçoivent de l’argent tous les mois pour leur logement
    - Je suis au SMIC et je paie 700 euros pour mon appartement

- code: rental_application
  cues:
    rental_file: 3.7
    rental|landlord: 1.7
    home + search|rental: 2.6
    landlord + rental|home|ask_documents|payslip: 2.6
    landlord|rental + home + ask_documents|payslip: 3.2
    home + ask_documents: 2.2
  examples:
    - What papers do I need to rent a flat?
    - Every agency wants a French guarantor and I know nobody
    - Landlords keep turning down my file
    - I am looking for an apartment without French payslips or a tax notice
    - I have a viewing tomorrow and they asked for my dossier
    - We are in an Airbnb and need somewhere to live long term
    - Préparer mon dossier de location
    - Je cherche un logement mais je n’ai pas de garant
    - Quelles pièces le propriétaire peut-il demander avant de signer le bail ?
    - Owners never call me back after a visit
    - They want someone in France to vouch for me and a salary of three times the rent
    - Nobody will rent to me during my trial period or without a permanent contract
    - Personne ne veut me louer sans CDI
    - Les agences refusent toujours ma candidature

- code: family_allowance
  cues:
    family_allowance: 4
    benefit_office: 1.4
    child|family + benefit_office: 3.5
    child|family + benefit: 2.8
    child + several + benefit|expensive: 3.3
    child + several: 1.6
  examples:
    - We have two children, can we get any benefits?
    - Is there child benefit in France?
    - Other parents get a monthly payment for their kids
    - Our second baby is coming, is there financial support for families?
    - Raising three children is expensive
    - Demander les allocations familiales
    - J’ai trois enfants, la Caf peut-elle me verser quelque chose ?
    - Quelles aides pour une famille avec des enfants à charge ?
    - A mum at the school gate said that the state pays you once you have a second child
    - Back home we received money each month for the kids, what is the equivalent?
    - We are expecting and wonder what we can claim
    - On m’a dit qu’à partir de deux enfants on touche une somme chaque mois
    - Famille nombreuse, quelles prestations ?

- code: school_enrolment
  cues:
    school: 2.2
    school + child|register: 3.5
    child + register: 2.2
    child + start: 2
  examples:
    - How do I enrol my daughter in school?
    - My son is 12 and speaks no French, where will he study?
    - Our child turns three and should start in September
    - We arrive in the middle of the year, do I go to the town hall to get the kids a place?
    - Which vaccines and papers does the head teacher need?
    - Inscrire mon enfant à l’école maternelle ou primaire
    - Mon fils doit entrer au collège et ne parle pas français
    - Scolariser ma fille, inscription à la mairie
    - The kids have been at home since we arrived and need to be in class
    - Is education compulsory for a four-year-old, and who assigns the place?
    - My teenager needs a level test and language support
    - Mes enfants restent à la maison depuis notre arrivée, ils doivent étudier
    - Trouver une place dans l’établissement du quartier
