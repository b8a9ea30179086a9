- code: health_insurance
  cues:
    health_cover: 2.6
    health_cover + register|number|arrival|first_time: 3.2
    medical_care: 1.4
    medical_care|doctor + refund|insured: 2.9
    insured + expiry|arrival|student: 2
    medical_care|doctor + expensive|debt: 3
    no_cover: 4.3
  examples:
    - How do I join the French health system?
    - I need a social security number
    - I paid the doctor myself and have no cover, how do I get reimbursed?
    - My private travel insurance ends soon, what if I get sick?
    - My employer asks for my numéro de sécu
    - We are retired and have lived here three months, can we get public healthcare?
    - I am pregnant and not insured in France, who pays the hospital?
    - M’inscrire à la sécurité sociale comme étudiant étranger
    - Ouvrir mes droits à l’assurance maladie
    - Je suis malade et je n’ai pas de couverture pour mes frais médicaux
    - I had to pay the whole bill at the emergency room
    - Everyone says that care is nearly free here but I pay for everything
    - The university says that I must sign up for the state scheme
    - I take medication every day and my supply from home is running out
    - I only have a temporary number and CPAM wants my birth certificate
    - J’ai tout payé de ma poche à l’hôpital
    - Comment être couvert si je tombe malade ?

- code: carte_vitale
  cues:
    carte_vitale: 3.4
    care_sheet: 2.7
    card + medical_care|doctor: 3
    card + health_cover: 3.3
  examples:
    - How do I order my carte Vitale?
    - The pharmacy keeps asking for a green card
    - I have my permanent number but no card yet
    - I lost my health card
    - I only have a paper attestation and must post a form after each visit
    - Which photo do I send for the card?
    - Commander ma carte Vitale sur ameli
    - J’ai mon numéro définitif mais toujours pas la carte
    - Le pharmacien me donne des feuilles de soins parce que je n’ai pas de carte
    - Everyone hands over a plastic card at the doctor’s and I have to pay up front
    - The receptionist wants to put something in her card reader
    - My rights are open but nothing came in the post
    - Ma carte ne marche plus à la pharmacie
    - Je dois avancer les frais et envoyer un papier à chaque consultation

- code: primary_doctor
  cues:
    primary_doctor: 4
    doctor: 1.8
    doctor + choose|declare|register|change: 3.4
    specialist + refund|doctor: 3.2
  examples:
    - How do I register with a GP?
    - I get less money back because I haven’t named a doctor
    - Do I need a referral to see a specialist?
    - My doctor retired and I need another one
    - No doctor near me takes new patients
    - Déclarer un médecin traitant
    - Je suis mal remboursé, hors parcours de soins
    - Choisir un généraliste pour me suivre
    - The cardiologist asked who referred me and who usually follows me
    - My statement shows a penalty because no practitioner is on file
    - I want one regular practice for my check-ups
    - La sécu me rembourse moins car je n’ai déclaré personne
    - Trouver un cabinet qui accepte de me suivre

- code: child_health_cover
  cues:
    beneficiary: 2.7
    child + health_cover|carte_vitale|beneficiary: 4.2
    child + insured: 3.3
    child + medical_care|doctor: 2.8
    child + medical_care|doctor + refund|insured|card|attach: 4
  examples:
    - How do I add my children to my health insurance?
    - My daughter’s doctor visits aren’t reimbursed
    - Put our newborn on my carte Vitale
    - My son joined me in France and has no medical cover
    - Can the kids be on both parents’ cards?
    - Rattacher mon enfant à ma sécurité sociale
    - Mon bébé n’apparaît pas sur mon attestation ameli
    - Faire rembourser les soins de ma fille
    - The pharmacist couldn’t find my little boy in the system
    - I pay full price for my toddler’s vaccines although I am insured
    - Do children need their own social security number?
    - Déclarer la naissance à la CPAM
    - Le pédiatre dit que mon fils n’est pas sur ma carte
