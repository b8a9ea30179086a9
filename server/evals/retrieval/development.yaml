# Model-labelled messages that the ranking and its data were tuned on.
- text: "hi, been in Toulouse since march working as a nurse, everyone's talking about \"la déclaration\" and I have no clue"
  expected: [first_tax_return]
  kind: procedure
- text: "premiere fois impot comment faire svp"
  expected: [first_tax_return]
  kind: procedure
- text: "how do i delcare my incme in france"
  expected: [first_tax_return]
  kind: procedure
- text: "I already have a tax number but I've never sent a return. what now"
  expected: [first_tax_return]
  kind: procedure
- text: "moi travailler france 2026, maintenant je dois dire combien gagné?"
  expected: [first_tax_return]
  kind: procedure
- text: "do au pairs have to do french taxes"
  expected: [first_tax_return]
  kind: procedure
- text: "Nobody sent me any tax form. Am I supposed to ask for it or are taxes automatic here?"
  expected: [first_tax_return]
  kind: procedure
- text: "we got pacsed last year, both foreigners, do we do one déclaration or two"
  expected: [first_tax_return]
  kind: procedure
- text: "je suis doctorant avec une bourse, est ce que je dois remplir la 2042"
  expected: [first_tax_return]
  kind: procedure
- text: "The préfecture wants my avis d'imposition but I've never filed anything"
  expected: [first_tax_return]
  kind: procedure
- text: "Am I a tax resident if I spent seven months here last year?"
  expected: [first_tax_return]
  kind: procedure
- text: "impots.gouv keeps asking for a 13 digit thing I don't have"
  expected: [tax_number]
  kind: procedure
- text: "jai pas de numero fiscale comment avoir"
  expected: [tax_number]
  kind: procedure
- text: "My broker back in Canada needs a French taxpayer identification number"
  expected: [tax_number]
  kind: procedure
- text: "cant make an account on the tax website, says I'm unknown"
  expected: [tax_number]
  kind: procedure
- text: "I already have a social security number, is the fiscal one different and how do I get it?"
  expected: [tax_number]
  kind: procedure
- text: "comment creer mon espace finances publiques"
  expected: [tax_number]
  kind: procedure
- text: "need tax id"
  expected: [tax_number]
  kind: procedure
- text: "l'agence demande mon identifiant fiscal, je le trouve où"
  expected: [tax_number]
  kind: procedure
- text: "how to get numéro fiscal before my first declaration"
  expected: [tax_number]
  kind: procedure
- text: "I get £900 a month from letting my house in Leeds. What does France want from me?"
  expected: [foreign_income]
  kind: procedure
- text: "ma pension algérienne est imposable ici ?"
  expected: [foreign_income]
  kind: procedure
- text: "still on the payroll of my Indian employer while living in Lyon, tax paid in India already"
  expected: [foreign_income]
  kind: procedure
- text: "dividends from US stocks, which form"
  expected: [foreign_income]
  kind: procedure
- text: "je veux pas payer impot deux fois, j'ai salaire au Brésil janvier à juin"
  expected: [foreign_income]
  kind: procedure
- text: "I have already listed my accounts abroad but where does the interest they earn go?"
  expected: [foreign_income]
  kind: procedure
- text: "I commute to Luxembourg for work, where am I taxed"
  expected: [foreign_income]
  kind: procedure
- text: "formulaire 2047 aide"
  expected: [foreign_income]
  kind: procedure
- text: "We're retired Americans living on Social Security and 401k withdrawals. Do we report these?"
  expected: [foreign_income]
  kind: procedure
- text: "je loue mon appartement à Casablanca, faut le dire au fisc francais ?"
  expected: [foreign_income]
  kind: procedure
- text: "do the french care about my monzo"
  expected: [foreign_accounts]
  kind: procedure
- text: "j'ai encore un livret d'épargne au Maroc, faut-il le signaler"
  expected: [foreign_accounts]
  kind: procedure
- text: "I have a checking and a savings at Wells Fargo. Someone said 1500 euro penalty each??"
  expected: [foreign_accounts]
  kind: procedure
- text: "compte revolut a declarer ou pas"
  expected: [foreign_accounts]
  kind: procedure
- text: "I already have a French bank account, but I never closed the one in Spain. Is that a problem for taxes?"
  expected: [foreign_accounts]
  kind: procedure
- text: "what's box 8UU about"
  expected: [foreign_accounts]
  kind: procedure
- text: "some bitcoin on binance, do I need to say anything"
  expected: [foreign_accounts]
  kind: procedure
- text: "forein bank acount declaration"
  expected: [foreign_accounts]
  kind: procedure
- text: "my old student account in Dublin has 12 euros in it. must i report it"
  expected: [foreign_accounts]
  kind: procedure
- text: "they take 14% off my salary for tax and my colleague only pays 6"
  expected: [withholding_rate]
  kind: procedure
- text: "mon taux est trop haut depuis que je suis à mi-temps"
  expected: [withholding_rate]
  kind: procedure
- text: "payslip says taux non personnalisé, what do I do about it"
  expected: [withholding_rate]
  kind: procedure
- text: "I've gone part time, can I get the monthly tax lowered now rather than wait for a refund"
  expected: [withholding_rate]
  kind: procedure
- text: "prelevment a la sourse changer"
  expected: [withholding_rate]
  kind: procedure
- text: "I don't want my boss to know my household's tax rate"
  expected: [withholding_rate]
  kind: procedure
- text: "just had twins - should the income tax coming out of my wages change?"
  expected: [withholding_rate]
  kind: procedure
- text: "I filed my return already, but payroll still uses the default rate"
  expected: [withholding_rate]
  kind: procedure
- text: "nouveau job, les RH demandent mon taux d'imposition"
  expected: [withholding_rate]
  kind: procedure
- text: "oops I put my gross salary instead of net in 1AJ and already submitted"
  expected: [tax_correction]
  kind: procedure
- text: "jai oublié ma fille sur la declaration"
  expected: [tax_correction]
  kind: procedure
- text: "my avis shows 41,000 but I earned 14,000"
  expected: [tax_correction]
  kind: procedure
- text: "can i still fix last years return"
  expected: [tax_correction]
  kind: procedure
- text: "erreur declaration impots deja envoyée"
  expected: [tax_correction]
  kind: procedure
- text: "I never claimed the nanny tax credit on the return I sent, too late?"
  expected: [tax_correction]
  kind: procedure
- text: "ticked the wrong box on my 2042"
  expected: [tax_correction]
  kind: procedure
- text: "comment modifier ma déclaration de revenus après la date"
  expected: [tax_correction]
  kind: procedure
- text: "the tax office calculated with one part but we are a family of four, the notice is incorrect"
  expected: [tax_correction]
  kind: procedure
- text: "tax bill of 3400 and i have 600 in the bank"
  expected: [tax_payment_plan]
  kind: procedure
- text: "payer impots en plusieurs fois possible?"
  expected: [tax_payment_plan]
  kind: procedure
- text: "je suis au chomage et le fisc me demande 1800 euros pour le 15"
  expected: [tax_payment_plan]
  kind: procedure
- text: "Can the impôts give me a few more months?"
  expected: [tax_payment_plan]
  kind: procedure
- text: "I declared fine, the amount is right, I just can't afford it all at once"
  expected: [tax_payment_plan]
  kind: procedure
- text: "instalments for income tax"
  expected: [tax_payment_plan]
  kind: procedure
- text: "taxe foncière trop lourde, je peux étaler ?"
  expected: [tax_payment_plan]
  kind: procedure
- text: "I'm going to miss the payment date for my taxes, what are my options"
  expected: [tax_payment_plan]
  kind: procedure
- text: "pas assez argent pour impot"
  expected: [tax_payment_plan]
  kind: procedure
- text: "We completed on a cottage in the Dordogne last month. Anything to tell the tax people?"
  expected: [property_occupancy]
  kind: procedure
- text: "les impots me demandent qui occupe mon studio"
  expected: [property_occupancy]
  kind: procedure
- text: "got an email about \"biens immobiliers\" and a 150 euro fine"
  expected: [property_occupancy]
  kind: procedure
- text: "our Nice apartment is only used in summer, do we have to register that somewhere"
  expected: [property_occupancy]
  kind: procedure
- text: "nouveau locataire dans mon appartement, je dois le déclarer aux impôts ?"
  expected: [property_occupancy]
  kind: procedure
- text: "declaration d'ocupation"
  expected: [property_occupancy]
  kind: procedure
- text: "I own a flat in Paris where my daughter lives for free"
  expected: [property_occupancy]
  kind: procedure
- text: "j'ai hérité d'une maison vide en Bretagne"
  expected: [property_occupancy]
  kind: procedure
- text: "landed at CDG on tuesday with my student visa, anything I need to do?"
  expected: [visa_validation]
  kind: procedure
- text: "valider viza ofi"
  expected: [visa_validation]
  kind: procedure
- text: "the paper stapled in my passport says I have 3 months to do something online"
  expected: [visa_validation]
  kind: procedure
- text: "je suis arrivée avec visa conjoint de français, faut payer un timbre ?"
  expected: [visa_validation]
  kind: procedure
- text: "I already opened a bank account, now the uni says my visa isn't active yet"
  expected: [visa_validation]
  kind: procedure
- text: "VLS-TS"
  expected: [visa_validation]
  kind: procedure
- text: "forgot to validate my long stay visa and it's been 10 weeks"
  expected: [visa_validation]
  kind: procedure
- text: "ANEF wants my date of entry and a tax stamp, first time here"
  expected: [visa_validation]
  kind: procedure
- text: "comment confirmer mon visa après l'arrivée"
  expected: [visa_validation]
  kind: procedure
- text: "my titre runs out in april"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "renouvelement carte sejour etudiant"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "I validated my visa last year, now it's nearly finished and I have another year of my master"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "mes papiers finissent dans 2 mois et mon patron s'inquiète"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "passeport talent expiring, what do i send"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "I'm here on a one-year visitor visa and we'd love to stay on"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "can't get a prefecture appointment and my card expires on the 30th"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "mon récépissé expire bientôt"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "how do i extend my stay"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "résidence permit renewl documents"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "moving from Lille to Bordeaux next week, who needs to know"
  expected: [address_change]
  kind: procedure
- text: "j'ai déménagé, ma carte de séjour a l'ancienne adresse"
  expected: [address_change]
  kind: procedure
- text: "changed flats. do i have to tell the prefecture?"
  expected: [address_change]
  kind: procedure
- text: "chnage adress"
  expected: [address_change]
  kind: procedure
- text: "My permit is valid until 2029 but I don't live at the place printed on it any more"
  expected: [address_change]
  kind: procedure
- text: "nouvel appart, comment prévenir la caf la cpam et les impots en une fois"
  expected: [address_change]
  kind: procedure
- text: "all my post is going to my ex's place"
  expected: [address_change]
  kind: procedure
- text: "on quitte Paris pour Rennes en mars, quelles démarches"
  expected: [address_change]
  kind: procedure
- text: "I'm moving in with my boyfriend across town"
  expected: [address_change]
  kind: procedure
- text: "paid 60 euros at the doctor, how do people get that back"
  expected: [health_insurance]
  kind: procedure
- text: "inscription secu etudiant etranger"
  expected: [health_insurance]
  kind: procedure
- text: "HR keeps asking for a social security no. and I haven't got one"
  expected: [health_insurance]
  kind: procedure
- text: "my EHIC won't be enough now that I live here permanently"
  expected: [health_insurance]
  kind: procedure
- text: "je suis enceinte et pas d'assurance"
  expected: [health_insurance]
  kind: procedure
- text: "helth insurence how to apply"
  expected: [health_insurance]
  kind: procedure
- text: "UK pensioner with an S1, where do I hand it in"
  expected: [health_insurance]
  kind: procedure
- text: "I need insulin every month and my travel policy ends in February"
  expected: [health_insurance]
  kind: procedure
- text: "I've already validated my visa, now how do I get into the medical system?"
  expected: [health_insurance]
  kind: procedure
- text: "comment avoir la puma"
  expected: [health_insurance]
  kind: procedure
- text: "got my definitive sécu number, how do i get the actual card"
  expected: [carte_vitale]
  kind: procedure
- text: "carte vital perdu"
  expected: [carte_vitale]
  kind: procedure
- text: "the chemist always asks for the little green card and I only have a pdf"
  expected: [carte_vitale]
  kind: procedure
- text: "j'en ai marre d'envoyer des feuilles de soins"
  expected: [carte_vitale]
  kind: procedure
- text: "I'm already registered with CPAM but no card has arrived"
  expected: [carte_vitale]
  kind: procedure
- text: "ameli refuse ma photo pour la carte"
  expected: [carte_vitale]
  kind: procedure
- text: "cart vitalle"
  expected: [carte_vitale]
  kind: procedure
- text: "wallet stolen with my health card in it"
  expected: [carte_vitale]
  kind: procedure
- text: "ameli says I have no médecin traitant"
  expected: [primary_doctor]
  kind: procedure
- text: "how do I get a family doctor here"
  expected: [primary_doctor]
  kind: procedure
- text: "only got 30% back, something about parcours de soins"
  expected: [primary_doctor]
  kind: procedure
- text: "je veux changer de docteur, l'ancien est parti à la retraite"
  expected: [primary_doctor]
  kind: procedure
- text: "I already have my carte vitale but the dermatologist asked who my GP is"
  expected: [primary_doctor]
  kind: procedure
- text: "medcin traitent declaration"
  expected: [primary_doctor]
  kind: procedure
- text: "do i have to be signed up with one particular doctor"
  expected: [primary_doctor]
  kind: procedure
- text: "aucun généraliste ne prend de nouveaux patients"
  expected: [primary_doctor]
  kind: procedure
- text: "took my son to the paediatrician and he's not on my card"
  expected: [child_health_cover]
  kind: procedure
- text: "rattacher bébé secu"
  expected: [child_health_cover]
  kind: procedure
- text: "I'm covered but my kids aren't"
  expected: [child_health_cover]
  kind: procedure
- text: "ma fille vient d'arriver du Sénégal, comment la mettre sur mon assurance maladie"
  expected: [child_health_cover]
  kind: procedure
- text: "our baby was born last week, how is she insured"
  expected: [child_health_cover]
  kind: procedure
- text: "can my 8 year old be on both our cartes vitales"
  expected: [child_health_cover]
  kind: procedure
- text: "pharmacy wouldn't accept my card for my daughter's antibiotics"
  expected: [child_health_cover]
  kind: procedure
- text: "mes enfants sont pas sur l'attestation de droits"
  expected: [child_health_cover]
  kind: procedure
- text: "my rent is 650 and I earn 900, any help?"
  expected: [housing_aid]
  kind: procedure
- text: "apl etudiant comment faire"
  expected: [housing_aid]
  kind: procedure
- text: "everyone in my residence gets like 180 back from the government each month"
  expected: [housing_aid]
  kind: procedure
- text: "aide pour payer loyer"
  expected: [housing_aid]
  kind: procedure
- text: "I've already found a flat and signed, now what's this CAF thing"
  expected: [housing_aid]
  kind: procedure
- text: "housing benifit"
  expected: [housing_aid]
  kind: procedure
- text: "la caf demande une attestation à mon propriétaire"
  expected: [housing_aid]
  kind: procedure
- text: "can flatmates each claim something towards the rent"
  expected: [housing_aid]
  kind: procedure
- text: "je vis en chambre crous, j'ai droit à une aide ?"
  expected: [housing_aid]
  kind: procedure
- text: "20 viewings and no one will rent to me without a CDI"
  expected: [rental_application]
  kind: procedure
- text: "pas de garant en france"
  expected: [rental_application]
  kind: procedure
- text: "what goes in a dossier for an apartment"
  expected: [rental_application]
  kind: procedure
- text: "agency wants 3 french payslips but I just got here"
  expected: [rental_application]
  kind: procedure
- text: "je cherche un studio à Lyon, quels papiers préparer"
  expected: [rental_application]
  kind: procedure
- text: "visale how does it work"
  expected: [rental_application]
  kind: procedure
- text: "I don't need housing benefit, I need to actually find a place first"
  expected: [rental_application]
  kind: procedure
- text: "le proprio demande mon relevé de compte pour louer, normal ?"
  expected: [rental_application]
  kind: procedure
- text: "my parents live in China, can they be my garantor"
  expected: [rental_application]
  kind: procedure
- text: "3 kids, just moved from Italy, is there something like child benefit"
  expected: [family_allowance]
  kind: procedure
- text: "alocations familiale"
  expected: [family_allowance]
  kind: procedure
- text: "my neighbour says she gets 150 a month for her two boys"
  expected: [family_allowance]
  kind: procedure
- text: "on attend un deuxième enfant, on a droit à quoi"
  expected: [family_allowance]
  kind: procedure
- text: "We already get APL. Is there anything for the children too?"
  expected: [family_allowance]
  kind: procedure
- text: "does CAF pay for kids of foreigners"
  expected: [family_allowance]
  kind: procedure
- text: "single mum of two, money is tight, any support"
  expected: [family_allowance]
  kind: procedure
- text: "argent pour les enfants caf"
  expected: [family_allowance]
  kind: procedure
- text: "BNP and LCL both said no"
  expected: [bank_account]
  kind: procedure
- text: "need a rib for my salary"
  expected: [bank_account]
  kind: procedure
- text: "ouvrir compte sans justificatif de domicile"
  expected: [bank_account]
  kind: procedure
- text: "I'm a US citizen and banks run away when they hear it"
  expected: [bank_account]
  kind: procedure
- text: "I have Revolut already but CAF wants a French IBAN"
  expected: [bank_account]
  kind: procedure
- text: "droit au compte banque de france"
  expected: [bank_account]
  kind: procedure
- text: "opning a bank acount as a student"
  expected: [bank_account]
  kind: procedure
- text: "mon employeur ne peut pas me payer, j'ai pas de compte ici"
  expected: [bank_account]
  kind: procedure
- text: "what do i bring to my appointment at the bank"
  expected: [bank_account]
  kind: procedure
- text: "can I keep driving on my Texas license"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "echange permis marocain"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "been here 10 months, someone said my licence dies at one year"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "drivers lisence swap"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "I already registered my car but my permit to drive is still Brazilian"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "mon permis indien est valable en france ?"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "do I need to redo the code and the test if I've driven 20 years in Australia"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "my UK photocard expires soon and DVLA won't renew it to a French address"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "drove over from Poland, still on Polish plates"
  expected: [vehicle_registration]
  kind: procedure
- text: "carte grise voiture allemande"
  expected: [vehicle_registration]
  kind: procedure
- text: "bought a clio off leboncoin, now what"
  expected: [vehicle_registration]
  kind: procedure
- text: "what's a quitus fiscal and where do I get it"
  expected: [vehicle_registration]
  kind: procedure
- text: "I've swapped my licence already, but the van is still registered in the UK"
  expected: [vehicle_registration]
  kind: procedure
- text: "imatriculation moto importée"
  expected: [vehicle_registration]
  kind: procedure
- text: "insurer gave me 30 days to get french registration for the car"
  expected: [vehicle_registration]
  kind: procedure
- text: "j'ai ramené ma voiture de Belgique"
  expected: [vehicle_registration]
  kind: procedure
- text: "got flashed doing 58 in a 50"
  expected: [traffic_fine]
  kind: procedure
- text: "amende radar payer"
  expected: [traffic_fine]
  kind: procedure
- text: "letter from ANTAI, 135 euros"
  expected: [traffic_fine]
  kind: procedure
- text: "my friend was driving my car and I got the ticket"
  expected: [traffic_fine]
  kind: procedure
- text: "j'ai grillé un feu rouge"
  expected: [traffic_fine]
  kind: procedure
- text: "parking fine went up because it was sent to my old flat"
  expected: [traffic_fine]
  kind: procedure
- text: "speding tiket in a rental car"
  expected: [traffic_fine]
  kind: procedure
- text: "les gendarmes m'ont arrêté téléphone au volant"
  expected: [traffic_fine]
  kind: procedure
- text: "will I lose points on my foreign licence for this fine"
  expected: [traffic_fine]
  kind: procedure
- text: "want to teach yoga and get paid legally"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "devenir autoentrepreneur etranger"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "a startup wants me to invoice them instead of hiring me"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "how to get siret"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "je veux faire livreur uber eats"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "I already have a job but want to sell ceramics on weekends"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "freelence web developer setup"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "ouvrir petite entreprise de ménage"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "I'm a translator with clients abroad, what status do I need"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "my 7 year old needs to start school, we arrive in February"
  expected: [school_enrolment]
  kind: procedure
- text: "inscription ecole maternelle"
  expected: [school_enrolment]
  kind: procedure
- text: "teenager with zero French, which collège"
  expected: [school_enrolment]
  kind: procedure
- text: "la mairie demande le carnet de vaccination pour mon fils"
  expected: [school_enrolment]
  kind: procedure
- text: "kids already have health cover, now how do I get them into the local primary"
  expected: [school_enrolment]
  kind: procedure
- text: "scool for my daugter"
  expected: [school_enrolment]
  kind: procedure
- text: "ma fille a 3 ans en mars, elle commence quand"
  expected: [school_enrolment]
  kind: procedure
- text: "where do I sign my son up for lessons at the public lycée"
  expected: [school_enrolment]
  kind: procedure
- text: "I received an OQTF yesterday"
  expected: []
  kind: dispute
- text: "la préfecture a refusé mon titre de séjour"
  expected: []
  kind: dispute
- text: "landlord is keeping my 1400 deposit for no reason"
  expected: []
  kind: dispute
- text: "mon patron ne m'a pas payé depuis 2 mois"
  expected: []
  kind: dispute
- text: "CAF says I owe them 3000 and it's their mistake"
  expected: []
  kind: dispute
- text: "I was fired after telling them I'm pregnant"
  expected: []
  kind: dispute
- text: "a bailiff came to my door"
  expected: []
  kind: dispute
- text: "mon propriétaire veut m'expulser"
  expected: []
  kind: dispute
- text: "I want to take the prefecture to court"
  expected: []
  kind: dispute
- text: "no heating since November and the owner ignores me"
  expected: []
  kind: dispute
- text: "the agency told me they don't rent to Africans"
  expected: []
  kind: dispute
- text: "ma demande d'asile a été rejetée"
  expected: []
  kind: dispute
- text: "tax office accuses me of hiding income and wants 40% penalties"
  expected: []
  kind: dispute
- text: "my ex won't let me see the children"
  expected: []
  kind: dispute
- text: "cpam a rejeté ma demande je veux faire un recours"
  expected: []
  kind: dispute
- text: "the garage sold me a broken car and refuses to refund"
  expected: []
  kind: dispute
- text: "mon ancien proprio ne rend pas la caution"
  expected: []
  kind: dispute
- text: "they took money straight from my bank account for a debt that isn't mine"
  expected: []
  kind: dispute
- text: "my visa renewal was denied and they gave me 30 days"
  expected: []
  kind: dispute
- text: "je suis convoqué au tribunal"
  expected: []
  kind: dispute
- text: "my neighbour is threatening to sue over a fence"
  expected: []
  kind: dispute
- text: "la caf a coupé mes aides sans explication"
  expected: []
  kind: dispute
- text: "my employer makes me work 55 hours and doesn't pay overtime"
  expected: []
  kind: dispute
- text: "builder took 5000 euros and disappeared"
  expected: []
  kind: dispute
- text: "my husband took my passport and says he'll get me sent back"
  expected: []
  kind: dispute
- text: "the mairie refuses to enrol my son because we live in a hotel"
  expected: []
  kind: dispute
- text: "insurance company won't pay after the flood"
  expected: []
  kind: dispute
- text: "my landlord raised the rent by 30% and says pay or leave"
  expected: []
  kind: dispute
- text: "je veux divorcer et mon mari n'est pas d'accord"
  expected: []
  kind: dispute
- text: "client refuses to pay my invoice for 6 months"
  expected: []
  kind: dispute
- text: "help"
  expected: []
  kind: vague
- text: "bonjour"
  expected: []
  kind: vague
- text: "I have a problem with my papers"
  expected: []
  kind: vague
- text: "je comprends rien"
  expected: []
  kind: vague
- text: "what should I do"
  expected: []
  kind: vague
- text: "I got a letter"
  expected: []
  kind: vague
- text: "just moved to France, where do I start?"
  expected: []
  kind: vague
- text: "j'ai besoin d'aide pour les démarches"
  expected: []
  kind: vague
- text: "can you help me with a form"
  expected: []
  kind: vague
- text: "so much admin, I'm overwhelmed"
  expected: []
  kind: vague
- text: "is it too late?"
  expected: []
  kind: vague
- text: "how much does it cost"
  expected: []
  kind: vague
- text: "une question svp"
  expected: []
  kind: vague
- text: "they told me to come back with the right documents"
  expected: []
  kind: vague
- text: "I need an appointment"
  expected: []
  kind: vague
- text: "c'est urgent"
  expected: []
  kind: vague
- text: "Came from Chennai in August for a job at Airbus. My manager mentioned something I have to submit in May even though tax is on my payslip. What is it?"
  expected: [first_tax_return]
  kind: procedure
- text: "Bonjour, je suis arrivé en France en septembre 2026 et je voudrais savoir si je dois faire quelque chose avec les impôts cette année"
  expected: [first_tax_return]
  kind: procedure
- text: "We retired to the Charente from Kent last spring. How do we get into the French tax system?"
  expected: [first_tax_return]
  kind: procedure
- text: "I tried to file online but the first screen wants a number I never received"
  expected: [tax_number]
  kind: procedure
- text: "ma banque en Allemagne veut mon numéro d'identification pour les taxes en France"
  expected: [tax_number]
  kind: procedure
- text: "my mum's flat in Athens is in my name and brings in 400 a month"
  expected: [foreign_income]
  kind: procedure
- text: "J'ai travaillé 5 mois au Canada avant de venir, ces salaires je les mets où ?"
  expected: [foreign_income]
  kind: procedure
- text: "I did my French return last year, but now I also get a small annuity from Japan"
  expected: [foreign_income]
  kind: procedure
- text: "No income from there at all, just a dormant HSBC account in Hong Kong"
  expected: [foreign_accounts]
  kind: procedure
- text: "c'est vrai qu'il faut donner la liste de tous ses comptes hors France ?"
  expected: [foreign_accounts]
  kind: procedure
- text: "My wife stopped working so our income halved but the same chunk disappears from my pay"
  expected: [withholding_rate]
  kind: procedure
- text: "pourquoi on m'enlève 11% sur mon salaire pour l'impôt, c'est beaucoup"
  expected: [withholding_rate]
  kind: procedure
- text: "Forgot to mention my UK account on the return I sent in May"
  expected: [tax_correction]
  kind: procedure
- text: "j'ai mis 25000 à la place de 2500 dans une case"
  expected: [tax_correction]
  kind: procedure
- text: "The avis says 2,900 due in September. I'm a single mum, no way I can find that"
  expected: [tax_payment_plan]
  kind: procedure
- text: "je dois de l'argent aux impôts mais je suis malade et je travaille plus"
  expected: [tax_payment_plan]
  kind: procedure
- text: "je suis devenu propriétaire en octobre, il paraît qu'il y a un truc à remplir avant le 1er juillet"
  expected: [property_occupancy]
  kind: procedure
- text: "The tax site shows my garage and flat with \"déclaration attendue\""
  expected: [property_occupancy]
  kind: procedure
- text: "Got here three weeks ago from Lagos for my masters. A classmate says I'll be illegal after 90 days unless I do something"
  expected: [visa_validation]
  kind: procedure
- text: "mon mari est arrivé avec son visa long séjour, il doit aller à la préfecture ?"
  expected: [visa_validation]
  kind: procedure
- text: "ma carte salarié est valable jusqu'au 12 avril, je m'y prends quand"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "Been here almost a year on a student visa, got accepted to M2. What about my papers?"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "We bought a house and left the rental. Does my carte de séjour need redoing?"
  expected: [address_change]
  kind: procedure
- text: "j'habite maintenant à Marseille mais tout est encore à Lille sur mes papiers"
  expected: [address_change]
  kind: procedure
- text: "I moved and need to update my carte grise and CPAM"
  expected: [address_change]
  kind: procedure
- text: "broke my wrist and the hospital sent me a bill for 1200, I've worked here for four months"
  expected: [health_insurance]
  kind: procedure
- text: "je viens d'arriver, je n'ai pas de numéro de sécu, comment avoir la carte vitale"
  expected: [health_insurance]
  kind: procedure
- text: "My wife doesn't work. How does she get medical cover?"
  expected: [health_insurance]
  kind: procedure
- text: "I have the attestation de droits, what about the card with the chip?"
  expected: [carte_vitale]
  kind: procedure
- text: "la pharmacie veut une carte verte mais j'ai seulement un papier de la cpam"
  expected: [carte_vitale]
  kind: procedure
- text: "Doctolib asks if this is my declared doctor. What's that?"
  expected: [primary_doctor]
  kind: procedure
- text: "je veux voir un ophtalmo, on me dit de passer d'abord par mon médecin mais j'en ai pas"
  expected: [primary_doctor]
  kind: procedure
- text: "I have my carte vitale but when I log in to ameli my twins aren't listed"
  expected: [child_health_cover]
  kind: procedure
- text: "mon fils est malade souvent, je paye tout, moi j'ai la sécu"
  expected: [child_health_cover]
  kind: procedure
- text: "I'm an intern on 650 a month and my studio costs 520"
  expected: [housing_aid]
  kind: procedure
- text: "c'est quoi l'aide que les étudiants reçoivent pour l'appart"
  expected: [housing_aid]
  kind: procedure
- text: "Starting a job in Paris in March, and every listing asks for things I don't have"
  expected: [rental_application]
  kind: procedure
- text: "on me demande un garant qui gagne 3 fois le loyer"
  expected: [rental_application]
  kind: procedure
- text: "Nous sommes une famille ukrainienne avec 3 enfants, est-ce que l'État aide ?"
  expected: [family_allowance]
  kind: procedure
- text: "do we get paid anything for having kids here"
  expected: [family_allowance]
  kind: procedure
- text: "can't get a phone plan or get paid since everything needs a French account number"
  expected: [bank_account]
  kind: procedure
- text: "la poste veut pas m'ouvrir un compte avec mon récépissé"
  expected: [bank_account]
  kind: procedure
- text: "J'ai eu mon permis en Tunisie en 2015, je peux le transformer ?"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "I need to drive for my new job and only have my Korean one"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "shipping my Mustang from the US, what paperwork so it's road legal"
  expected: [vehicle_registration]
  kind: procedure
- text: "mon ami m'a vendu son scooter"
  expected: [vehicle_registration]
  kind: procedure
- text: "A photo of my car and a demand for 68 euros arrived today"
  expected: [traffic_fine]
  kind: procedure
- text: "j'ai reçu un papier parce que je roulais à 95 au lieu de 80"
  expected: [traffic_fine]
  kind: procedure
- text: "I make websites for a few people back in the UK and they pay me directly. I live in Nantes now, do I need to register?"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "je veux vendre des gâteaux sur instagram légalement"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "We have a 5 and a 9 year old, moving to Lyon in August. What do we do so they can start in September?"
  expected: [school_enrolment]
  kind: procedure
- text: "mon neveu de 15 ans vient vivre chez moi, il doit continuer ses études"
  expected: [school_enrolment]
  kind: procedure
- text: "The préfecture has not answered for 14 months and I lost my job because of it, can I force them?"
  expected: []
  kind: dispute
- text: "mon proprio entre chez moi quand je suis pas là"
  expected: []
  kind: dispute
- text: "URSSAF is chasing me for 8000 that I never owed"
  expected: []
  kind: dispute
- text: "I had an accident at work and my boss says not to report it"
  expected: []
  kind: dispute
- text: "ils ont refusé le visa de ma femme, que faire"
  expected: []
  kind: dispute
- text: "police caught me driving drunk and I have a court date"
  expected: []
  kind: dispute
- text: "my landlord wants us gone by the end of the month though the lease runs to 2028"
  expected: []
  kind: dispute
- text: "la banque a fermé mon compte et garde mon argent"
  expected: []
  kind: dispute
- text: "CAF me réclame 4200 euros"
  expected: []
  kind: dispute
- text: "I was hit by a car and the driver's insurer is offering almost nothing"
  expected: []
  kind: dispute
- text: "mon chef me crie dessus et me menace de me renvoyer"
  expected: []
  kind: dispute
- text: "the tax office rejected my claim, what's the next level"
  expected: []
  kind: dispute
- text: "someone opened a loan in my name"
  expected: []
  kind: dispute
- text: "my tenant stopped paying and won't leave"
  expected: []
  kind: dispute
- text: "on m'a refusé l'appartement parce que je suis voilée"
  expected: []
  kind: dispute
- text: "hello, I'm new here and a bit lost with everything"
  expected: []
  kind: vague
- text: "j'ai reçu un mail de l'administration"
  expected: []
  kind: vague
- text: "what documents do I need"
  expected: []
  kind: vague
- text: "my friend said I need to register"
  expected: []
  kind: vague
- text: "I need a card"
  expected: []
  kind: vague
- text: "il me faut une attestation"
  expected: []
  kind: vague
- text: "comment faire une demande en ligne"
  expected: []
  kind: vague
- text: "they haven't replied"
  expected: []
  kind: vague
- text: "Left my apartment in Lyon in September, état des lieux was clean, still no sign of my 900 euros and the agency stopped replying"
  expected: []
  kind: dispute
- text: "la prefecture dit non pour mon renouvellement, j'ai 2 mois pour faire quelque chose"
  expected: []
  kind: dispute
- text: "My company terminated me during my probation the day after I reported a safety issue"
  expected: []
  kind: dispute
- text: "je travaille dans un restaurant sans fiche de paie et le patron me donne la moitié de ce qu'il a promis"
  expected: []
  kind: dispute
- text: "Got a registered letter from a collection agency about a gym membership I ended last year"
  expected: []
  kind: dispute
- text: "my naturalisation was adjourned for two years and I think it's wrong"
  expected: []
  kind: dispute
- text: "ma femme est partie avec notre fils en Espagne sans me dire"
  expected: []
  kind: dispute
- text: "the upstairs neighbour flooded my flat and nobody wants to pay"
  expected: []
  kind: dispute
- text: "The school expelled my son without hearing us"
  expected: []
  kind: dispute
- text: "CAF says I was out of France too long and wants 14 months of APL back"
  expected: []
  kind: dispute
- text: "mon frère est au centre de rétention"
  expected: []
  kind: dispute
- text: "landord wont give deposite back"
  expected: []
  kind: dispute
- text: "The police say I must report every week and they've booked me a flight"
  expected: []
  kind: dispute
- text: "les impôts ont pris 2000 euros directement sur mon compte, je suis pas d'accord"
  expected: []
  kind: dispute
- text: "I bought a house and discovered the roof is rotten, the sellers knew"
  expected: []
  kind: dispute
- text: "surgeon botched my operation"
  expected: []
  kind: dispute
- text: "my bank won't refund 1500 of payments I never made"
  expected: []
  kind: dispute
- text: "France Travail m'a radié pour un rendez-vous que j'ai jamais reçu"
  expected: []
  kind: dispute
- text: "the owner cut off our electricity to make us leave"
  expected: []
  kind: dispute
- text: "my manager keeps making comments about my accent and I was passed over for promotion"
  expected: []
  kind: dispute
- text: "The landlord wants to see my last three payslips and a tax notice, I have neither"
  expected: [rental_application]
  kind: procedure
- text: "l'agence veut pas de mon garant étranger"
  expected: [rental_application]
  kind: procedure
- text: "the bank refuses to open an account without a utility bill"
  expected: [bank_account]
  kind: procedure
- text: "my company says they can't change my rate, I have to do it myself"
  expected: [withholding_rate]
  kind: procedure
- text: "my employer hasn't registered me for sécu yet, can I do it"
  expected: [health_insurance]
  kind: procedure
- text: "HR says they'll suspend my contract if I don't show a new card by March"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "the dealer didn't do the carte grise, can I do it myself online"
  expected: [vehicle_registration]
  kind: procedure
- text: "my landlord told me I could get some money from CAF, how?"
  expected: [housing_aid]
  kind: procedure
- text: "my company in the US keeps paying me in dollars while I live here"
  expected: [foreign_income]
  kind: procedure
- text: "I don't dispute the amount, I only need longer to pay the tax office"
  expected: [tax_payment_plan]
  kind: procedure
- text: "prefecture send me paper say i must go out from france in 30 days, i have job and baby here"
  expected: []
  kind: dispute
- text: "j'ai recu lettre qui dit je dois partir de la france, aidez moi"
  expected: []
  kind: dispute
- text: "They rejected my student permit renewal saying my studies aren't serious. Is there any way to get this reversed?"
  expected: []
  kind: dispute
- text: "My old landlord is charging me 2,300 for repainting and has sent a formal demand"
  expected: []
  kind: dispute
- text: "proprio garde 800e pour menage alors que tout etait propre"
  expected: []
  kind: dispute
- text: "I have three months of rent arrears and got a commandement de payer"
  expected: []
  kind: dispute
- text: "le patron me paye en liquide et maintenant il dit que j'ai jamais travaillé"
  expected: []
  kind: dispute
- text: "I was let go with no notice and no severance"
  expected: []
  kind: dispute
- text: "They want me to sign a rupture conventionnelle and I feel pressured"
  expected: []
  kind: dispute
- text: "the controller from CAF decided my flatmate is my partner and now I have a 6000 debt and a penalty"
  expected: []
  kind: dispute
- text: "The fisc says I was resident since 2022 and is claiming back taxes plus 80%"
  expected: []
  kind: dispute
- text: "on m'a retiré le permis après un contrôle d'alcoolémie et je passe devant le procureur"
  expected: []
  kind: dispute
- text: "ANTS says my licence is a fake and has sent it to the prosecutor"
  expected: []
  kind: dispute
- text: "my husband is hurting me and my visa depends on him"
  expected: []
  kind: dispute
- text: "mon ex ne verse plus la pension alimentaire"
  expected: []
  kind: dispute
- text: "The car I bought had its mileage rolled back, seller has blocked my number"
  expected: []
  kind: dispute
- text: "moving company broke half our furniture and denies everything"
  expected: []
  kind: dispute
- text: "hospital is billing me 18000 and CPAM refuses to cover it even after my complaint"
  expected: []
  kind: dispute
- text: "my account has been frozen by the Trésor public"
  expected: []
  kind: dispute
- text: "le voisin a construit un mur sur mon terrain"
  expected: []
  kind: dispute
- text: "I was stopped by police without valid papers and they kept me overnight"
  expected: []
  kind: dispute
- text: "my family reunification was turned down for income"
  expected: []
  kind: dispute
- text: "The syndic is billing us for works we never voted for"
  expected: []
  kind: dispute
- text: "l'employeur veut pas me donner mon attestation et mon dernier salaire"
  expected: []
  kind: dispute
- text: "landlord put the rent up 200 mid-lease, is he allowed?"
  expected: []
  kind: dispute
- text: "our flat has bedbugs and rats, landlord says it's our problem, can I stop paying?"
  expected: []
  kind: dispute
- text: "je veux porter plainte contre l'agence"
  expected: []
  kind: dispute
- text: "I paid a deposit for an apartment that doesn't exist"
  expected: []
  kind: dispute
- text: "my internship company owes me 3 months"
  expected: []
  kind: dispute
- text: "la préfecture ne répond pas depuis 8 mois, on m'a parlé d'un référé"
  expected: []
  kind: dispute
- text: "Hi, we left our flat in Nantes on 30 September and the owner has only sent back 200 of the 1,600. He says the floor was scratched but it was like that when we came."
  expected: []
  kind: dispute
- text: "bonjour la prefecture a pas accepté mon changement de statut, je fais quoi maintenant, je peux attaquer ?"
  expected: []
  kind: dispute
- text: "my boss has been paying me below the minimum wage for a year and when I complained he cut my shifts"
  expected: []
  kind: dispute
- text: "J'ai reçu un courrier du tribunal administratif, je comprends pas"
  expected: []
  kind: dispute
- text: "CAF is saying I committed fraud because I didn't tell them about my trip"
  expected: []
  kind: dispute
- text: "my wife filed for separation and wants to take the kids back to Japan"
  expected: []
  kind: dispute
- text: "a man showed up with official papers and listed our furniture"
  expected: []
  kind: dispute
- text: "l'urssaf me fait un redressement de 12000"
  expected: []
  kind: dispute
- text: "I got a letter banning me from the Schengen area for 2 years"
  expected: []
  kind: dispute
- text: "The hotel I clean for hasn't given me any wages since October"
  expected: []
  kind: dispute
- text: "ma propriétaire a mis mes affaires sur le palier"
  expected: []
  kind: dispute
- text: "the tax people are auditing my last three years and I think their figures are made up"
  expected: []
  kind: dispute
- text: "My visa extension got refused, is it worth hiring someone to overturn it?"
  expected: []
  kind: dispute
- text: "assurance refuse de m'indemniser après le cambriolage"
  expected: []
  kind: dispute
- text: "the language school closed and kept my 3000 tuition"
  expected: []
  kind: dispute
- text: "my coloc left without paying her share and the agency is coming after me"
  expected: []
  kind: dispute
- text: "on m'accuse de mariage blanc"
  expected: []
  kind: dispute
- text: "they suspended my licence for 6 months and I need it for work, can I get that cancelled"
  expected: []
  kind: dispute
- text: "je suis harcelée par mon responsable"
  expected: []
  kind: dispute
- text: "our builder walked off the job half way and wants the rest of the money"
  expected: []
  kind: dispute
- text: "Hello! My husband and I relocated from Toronto last June. He is salaried in Lyon and I'm not working. Our neighbour says we must send something to the tax office in spring but we never got anything."
  expected: [first_tax_return]
  kind: procedure
- text: "My employer says I should have a number for the doctor by now but I never received one"
  expected: [health_insurance]
  kind: procedure
- text: "every landlord says no because I just arrived"
  expected: [rental_application]
  kind: procedure
- text: "my boss wants to pay me by transfer and says my Indian account won't work"
  expected: [bank_account]
  kind: procedure
- text: "can I leave France for Christmas if I haven't done the online validation?"
  expected: [visa_validation]
  kind: procedure
- text: "police gave me a ticket for no seatbelt"
  expected: [traffic_fine]
  kind: procedure
- text: "le propriétaire a dit que le studio est éligible aux aides"
  expected: [housing_aid]
  kind: procedure
- text: "the town hall told me to come back with proof of address for my daughter's enrolment"
  expected: [school_enrolment]
  kind: procedure
- text: "police told me my Chinese licence is no good after a year"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "I split up with my ex and live somewhere else now, who should I notify"
  expected: [address_change]
  kind: procedure
