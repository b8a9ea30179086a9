# Fictional, model-labelled first messages, written without sight of the catalog.
- text: "I moved to Lyon last March for a job and have never filed taxes here. Where do I start?"
  expected: [first_tax_return]
  kind: procedure
- text: "bonjour je dois faire declaration impot pour premiere fois, je sais pas comment"
  expected: [first_tax_return]
  kind: procedure
- text: "my employer already takes tax from my payslip but a colleague says I still have to send something in spring??"
  expected: [first_tax_return]
  kind: procedure
- text: "how to fill formulaire 2042, its my first year"
  expected: [first_tax_return]
  kind: procedure
- text: "Hola, llegué a Francia en 2026 y tengo que hacer la déclaration de revenus por primera vez"
  expected: [first_tax_return]
  kind: procedure
- text: "im a student, only earned 3000 euros from a summer job here. do i need to declare anyhting"
  expected: [first_tax_return]
  kind: procedure
- text: "I already have a numéro fiscal but I've never actually declared my income in France"
  expected: [first_tax_return]
  kind: procedure
- text: "frist tax retrun in france paper or online"
  expected: [first_tax_return]
  kind: procedure
- text: "impots.gouv asks me for a 13 digit number to log in and I don't have one"
  expected: [tax_number]
  kind: procedure
- text: "comment avoir numero fiscal quand on est etranger"
  expected: [tax_number]
  kind: procedure
- text: "My bank keeps emailing me asking for my French TIN. what is that and who gives it"
  expected: [tax_number]
  kind: procedure
- text: "je veux creer mon compte sur le site des impots mais j'ai pas de identifiant"
  expected: [tax_number]
  kind: procedure
- text: "need a tax ID numbr"
  expected: [tax_number]
  kind: procedure
- text: "I already have a social security number, is the numéro fiscal the same thing or do I request it separately?"
  expected: [tax_number]
  kind: procedure
- text: "preciso do numero fiscal francês, como faço?"
  expected: [tax_number]
  kind: procedure
- text: "Trying to open my espace Finances publiques and it says they don't know who I am"
  expected: [tax_number, first_tax_return]
  kind: procedure
- text: "I still rent out my flat in Manchester. Does France need to know about the rent?"
  expected: [foreign_income]
  kind: procedure
- text: "je recois une pension de retraite du canada, comment declarer en france"
  expected: [foreign_income]
  kind: procedure
- text: "I get dividends from US stocks and already pay the IRS, will I be taxed twice"
  expected: [foreign_income]
  kind: procedure
- text: "form 2047 help pls"
  expected: [foreign_income]
  kind: procedure
- text: "I live in Annemasse and my salary comes from a company in Geneva, which box does that go in"
  expected: [foreign_income]
  kind: procedure
- text: "j'ai travaillé 2 mois au maroc apres mon installation ici, je dois mettre cet argent dans les impots?"
  expected: [foreign_income]
  kind: procedure
- text: "I've done my French return before but this year I also have interest earned in India"
  expected: [foreign_income]
  kind: procedure
- text: "tengo ingresos en España, un piso alquilado, hay que declarar aux impôts en France?"
  expected: [foreign_income]
  kind: procedure
- text: "Do I have to tell the French tax office about my Revolut and Wise?"
  expected: [foreign_accounts]
  kind: procedure
- text: "j'ai garde mon compte bancaire en tunisie, il faut le declarer?"
  expected: [foreign_accounts]
  kind: procedure
- text: "someone told me theres a 1500 euro fine for not mentioning my old savings account back home. its empty!"
  expected: [foreign_accounts]
  kind: procedure
- text: "3916 bis how to fill"
  expected: [foreign_accounts]
  kind: procedure
- text: "I have crypto on Binance and an N26 with a German IBAN, anything I need to report?"
  expected: [foreign_accounts]
  kind: procedure
- text: "I already sent my tax return stuff to a friend to check but what about my three bank accounts in Brazil, do they go on a list"
  expected: [foreign_accounts]
  kind: procedure
- text: "declaration compte a l etranger"
  expected: [foreign_accounts]
  kind: procedure
- text: "still got a checking acount and a brokerage acct in the states, is there a french version of FBAR"
  expected: [foreign_accounts]
  kind: procedure
- text: "Too much tax is being taken out of my salary every month, can I lower it?"
  expected: [withholding_rate]
  kind: procedure
- text: "changer taux prelevement a la source"
  expected: [withholding_rate]
  kind: procedure
- text: "my payslip says taux non personnalisé and HR says they can't do anything about it"
  expected: [withholding_rate]
  kind: procedure
- text: "mon salaire a baissé beaucoup mais les impots prennent toujours le meme pourcentage chaque mois"
  expected: [withholding_rate]
  kind: procedure
- text: "My wife earns a lot less than me, can we each have our own tax percentage on our pay?"
  expected: [withholding_rate]
  kind: procedure
- text: "how do i update my witholding after having a baby"
  expected: [withholding_rate]
  kind: procedure
- text: "I already have a tax number but my new employer is using the default rate"
  expected: [withholding_rate]
  kind: procedure
- text: "cambiar el taux de prélèvement, me quitan demasiado del sueldo"
  expected: [withholding_rate]
  kind: procedure
- text: "I made a mistake on the tax return I sent in May"
  expected: [tax_correction]
  kind: procedure
- text: "je me suis trompé dans ma declaration de revenus, comment modifier"
  expected: [tax_correction]
  kind: procedure
- text: "just looked at my avis d'imposition and I typed 42000 instead of 24000 for my salary"
  expected: [tax_correction]
  kind: procedure
- text: "forgot to put my daughter on last years taxes, is it too late"
  expected: [tax_correction]
  kind: procedure
- text: "the online correction service is closed, how can I still amend my declaration"
  expected: [tax_correction]
  kind: procedure
- text: "j'ai oublié declarer les frais de creche aux impots et deja signé"
  expected: [tax_correction]
  kind: procedure
- text: "I already filed but put my wages in the wrong box"
  expected: [tax_correction]
  kind: procedure
- text: "ho sbagliato la déclaration des impôts, posso corriger?"
  expected: [tax_correction]
  kind: procedure
- text: "I owe 1,900 euros of income tax and I can't pay it all at once"
  expected: [tax_payment_plan]
  kind: procedure
- text: "je peux pas payer mes impots ce mois, possible en plusieurs fois ?"
  expected: [tax_payment_plan]
  kind: procedure
- text: "lost my job in october and now a huge bill from finances publiques has arrived. I have 200 in the bank"
  expected: [tax_payment_plan]
  kind: procedure
- text: "demande delai de paiement impot"
  expected: [tax_payment_plan]
  kind: procedure
- text: "can the tax office give me more time to pay"
  expected: [tax_payment_plan]
  kind: procedure
- text: "tax bill instalments?? echeancier"
  expected: [tax_payment_plan]
  kind: procedure
- text: "The amount on my avis is correct, I just don't have the money until March"
  expected: [tax_payment_plan]
  kind: procedure
- text: "no puedo pagar los impôts, se puede pagar a plazos"
  expected: [tax_payment_plan]
  kind: procedure
- text: "We bought a house in the Dordogne and the tax site wants to know who lives in it"
  expected: [property_occupancy]
  kind: procedure
- text: "gerer mes biens immobiliers declaration comment faire"
  expected: [property_occupancy]
  kind: procedure
- text: "I own a studio in Nice and my tenant changed in September, do I have to tell the impots?"
  expected: [property_occupancy]
  kind: procedure
- text: "what is the déclaration d'occupation"
  expected: [property_occupancy]
  kind: procedure
- text: "j'ai acheté appartement, le notaire a dit je dois dire aux impots si c'est residence principale ou secondaire"
  expected: [property_occupancy]
  kind: procedure
- text: "our holiday home has become our main home now that we've retired here, how do we update its status with the tax people"
  expected: [property_occupancy]
  kind: procedure
- text: "I already pay taxe foncière but got an email saying I haven't declared the occupants of my property"
  expected: [property_occupancy]
  kind: procedure
- text: "im owner of an empty flat, ocupancy declaraton needed?"
  expected: [property_occupancy]
  kind: procedure
- text: "I landed two weeks ago with a long stay visa. Is there anything I have to do with it?"
  expected: [visa_validation]
  kind: procedure
- text: "valider vls ts"
  expected: [visa_validation]
  kind: procedure
- text: "the sticker in my passport says something about doing a thing online within 3 months of arrival"
  expected: [visa_validation]
  kind: procedure
- text: "je suis arrivé en septembre avec visa etudiant, j'ai pas encore payé le timbre ni enregistré"
  expected: [visa_validation]
  kind: procedure
- text: "how to activate my viza OFII"
  expected: [visa_validation]
  kind: procedure
- text: "I already have my visa from the consulate but my university says it isn't valid until I register it"
  expected: [visa_validation]
  kind: procedure
- text: "acabo de llegar con visa de larga duración, cómo la valido"
  expected: [visa_validation]
  kind: procedure
- text: "我刚到法国, how to do validation du visa long séjour"
  expected: [visa_validation]
  kind: procedure
- text: "My titre de séjour expires in April, what do I do"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "renouvelement carte de sejour etudiant document"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "my one year visa is ending soon and I want to stay for the second year of my masters"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "bonjour ma carte finit dans 2 mois, je travaille CDI, je veux rester en france"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "I already validated my visa last year but it runs out on 3 March"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "how early can i renew my residance permit on ANEF"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "We're retired Americans on visitor status, our first 12 months are nearly up and we'd like another year"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "meu titre de séjour vai vencer, como renovar"
  expected: [residence_permit_renewal]
  kind: procedure
- text: "I moved from Lille to Nantes, do I need to tell the préfecture?"
  expected: [address_change]
  kind: procedure
- text: "changement adresse titre de sejour"
  expected: [address_change]
  kind: procedure
- text: "my residence card still shows my old flat"
  expected: [address_change]
  kind: procedure
- text: "je demenage le mois prochain, qui je dois prevenir"
  expected: [address_change]
  kind: procedure
- text: "moving appartments next week, how do I let CAF, ameli and the tax office know all at once"
  expected: [address_change]
  kind: procedure
- text: "I already have a 4 year carte de séjour but I live somewhere else now"
  expected: [address_change]
  kind: procedure
- text: "me mudé de casa, tengo que cambiar mi adresse en los papeles"
  expected: [address_change]
  kind: procedure
- text: "all my official letters keep going to the place I used to live"
  expected: [address_change]
  kind: procedure
- text: "How do I get into the French health system?"
  expected: [health_insurance]
  kind: procedure
- text: "comment avoir numero securite sociale etudiant etranger"
  expected: [health_insurance]
  kind: procedure
- text: "I've been here four months and I pay the full price every time I see a doctor, nobody pays me back"
  expected: [health_insurance]
  kind: procedure
- text: "early retiree, not working, can I apply for PUMa"
  expected: [health_insurance]
  kind: procedure
- text: "mon patron demande mon numero de secu mais j'en ai pas"
  expected: [health_insurance]
  kind: procedure
- text: "I already have private travel insurance but it ends soon and I want the public one"
  expected: [health_insurance]
  kind: procedure
- text: "necesito inscribirme en la seguridad social, la CPAM"
  expected: [health_insurance]
  kind: procedure
- text: "helth insurence registration S1 form uk pensioner"
  expected: [health_insurance]
  kind: procedure
- text: "How do I order the green card that the pharmacy keeps asking for?"
  expected: [carte_vitale]
  kind: procedure
- text: "demande carte vital photo"
  expected: [carte_vitale]
  kind: procedure
- text: "I already have my permanent social security number and the attestation but no card yet"
  expected: [carte_vitale]
  kind: procedure
- text: "j'ai perdu ma carte vitale"
  expected: [carte_vitale]
  kind: procedure
- text: "tired of posting brown feuilles de soins, CPAM registered me months ago, how do I get the chip card"
  expected: [carte_vitale]
  kind: procedure
- text: "j'ai recu mon numero definitif de secu, maintenant comment avoir la carte"
  expected: [carte_vitale]
  kind: procedure
- text: "como pedir la tarjeta vitale"
  expected: [carte_vitale]
  kind: procedure
- text: "applied for my cart vitalle 2 months ago and nothing came"
  expected: [carte_vitale]
  kind: procedure
- text: "How do I register with a GP?"
  expected: [primary_doctor]
  kind: procedure
- text: "declarer medecin traitant"
  expected: [primary_doctor]
  kind: procedure
- text: "ameli only refunded 30% and it says hors parcours de soins, what did I do wrong"
  expected: [primary_doctor]
  kind: procedure
- text: "I already have a carte vitale but they say I need to choose a regular doctor"
  expected: [primary_doctor]
  kind: procedure
- text: "je cherche un docteur de famille, tous disent pas de nouveaux patients"
  expected: [primary_doctor]
  kind: procedure
- text: "want to switch my medcin traitent to someone who speaks english"
  expected: [primary_doctor]
  kind: procedure
- text: "Brauche ich einen Hausarzt in Frankreich? how to declare one"
  expected: [primary_doctor]
  kind: procedure
- text: "the dermatologist asked who my main doctor is and I don't have one"
  expected: [primary_doctor]
  kind: procedure
- text: "How do I add my son to my health insurance?"
  expected: [child_health_cover]
  kind: procedure
- text: "rattacher mon enfant a ma securite sociale"
  expected: [child_health_cover]
  kind: procedure
- text: "my kids joined me from Nigeria last month and the paediatrician visit wasn't reimbursed"
  expected: [child_health_cover]
  kind: procedure
- text: "I already have a carte vitale but my daughter isn't on it"
  expected: [child_health_cover]
  kind: procedure
- text: "mon bebe est né la semaine derniere, comment mettre lui sur ameli"
  expected: [child_health_cover]
  kind: procedure
- text: "can our childern be covered under both parents at the CPAM"
  expected: [child_health_cover]
  kind: procedure
- text: "formulaire S3705"
  expected: [child_health_cover]
  kind: procedure
- text: "quiero poner a mis hijos en mi assurance maladie"
  expected: [child_health_cover]
  kind: procedure
- text: "Can I get help paying my rent?"
  expected: [housing_aid]
  kind: procedure
- text: "demande apl etudiant etranger"
  expected: [housing_aid]
  kind: procedure
- text: "my flatmate gets 180 a month from the government towards her room and says I should too"
  expected: [housing_aid]
  kind: procedure
- text: "je paye 620 euro de loyer et petit salaire, la caf peut aider ?"
  expected: [housing_aid]
  kind: procedure
- text: "I already signed my lease and have a French bank account, now how do I do the CAF thing for the studio"
  expected: [housing_aid]
  kind: procedure
- text: "housing benifit eligibility non EU"
  expected: [housing_aid]
  kind: procedure
- text: "ayuda para el alquiler CAF cómo se pide"
  expected: [housing_aid]
  kind: procedure
- text: "j habite en residence crous, comment avoir aide logement"
  expected: [housing_aid]
  kind: procedure
- text: "We have three children, are we entitled to any monthly payments?"
  expected: [family_allowance]
  kind: procedure
- text: "allocation familiale pour etranger avec 2 enfants"
  expected: [family_allowance]
  kind: procedure
- text: "is there something like Kindergeld in France"
  expected: [family_allowance]
  kind: procedure
- text: "second baby is here and a mum at the park said the state gives money once you have two"
  expected: [family_allowance]
  kind: procedure
- text: "I already get APL but my kids have just come to live with me, can CAF pay something for them too"
  expected: [family_allowance]
  kind: procedure
- text: "je veux demander argent de la caf pour mes enfants"
  expected: [family_allowance]
  kind: procedure
- text: "child benifit how to aply"
  expected: [family_allowance]
  kind: procedure
- text: "abono de família na França, tenho dois filhos, prestations familiales"
  expected: [family_allowance]
  kind: procedure
- text: "Every agency rejects me because I have no French guarantor"
  expected: [rental_application]
  kind: procedure
- text: "quels documents pour dossier location appartement"
  expected: [rental_application]
  kind: procedure
- text: "what is visale and how do I get it"
  expected: [rental_application]
  kind: procedure
- text: "je cherche studio, le proprietaire demande 3 fiches de paie et garant mais je viens d'arriver"
  expected: [rental_application]
  kind: procedure
- text: "I'm in an Airbnb until February and have a viewing on Tuesday, what should I bring?"
  expected: [rental_application]
  kind: procedure
- text: "I already have a job contract but no avis d'imposition, how do I convince a landlord to take me"
  expected: [rental_application]
  kind: procedure
- text: "quiero alquilar un piso en Toulouse, qué papeles piden"
  expected: [rental_application]
  kind: procedure
- text: "is a landlord alowed to ask for my bank statements when i apply for a flat"
  expected: [rental_application]
  kind: procedure
- text: "I need to open a French bank account"
  expected: [bank_account]
  kind: procedure
- text: "ouvrir compte banque sans justificatif domicile"
  expected: [bank_account]
  kind: procedure
- text: "three banks turned me away because I'm American"
  expected: [bank_account]
  kind: procedure
- text: "my employer wants a RIB to pay me and I don't have one"
  expected: [bank_account]
  kind: procedure
- text: "la banque a dit non pour moi, c'est quoi droit au compte"
  expected: [bank_account]
  kind: procedure
- text: "I already have Wise but the gym and the phone company want an IBAN starting with FR"
  expected: [bank_account]
  kind: procedure
- text: "abrir cuenta bancaria siendo estudiante extranjero"
  expected: [bank_account]
  kind: procedure
- text: "wich documents for opening bank acount"
  expected: [bank_account]
  kind: procedure
- text: "Can I keep driving on my Indian licence?"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "echange permis de conduire algerien"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "been here 10 months and my car insurer says my Ontario license won't count after a year"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "how to swap uk driving lisence for french one"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "j'ai deja le permis dans mon pays, je dois repasser l'examen ou je peux changer ?"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "I already have an international driving permit, is that enough now that I live here"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "canjear mi carnet de conducir en ANTS"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "мне нужно обменять права, permis de conduire étranger"
  expected: [driving_licence_exchange]
  kind: procedure
- text: "I drove my car over from Germany and it still has German plates"
  expected: [vehicle_registration]
  kind: procedure
- text: "carte grise voiture etrangere"
  expected: [vehicle_registration]
  kind: procedure
- text: "just bought a used Clio from a guy on leboncoin, how do I put it in my name"
  expected: [vehicle_registration]
  kind: procedure
- text: "what is a quitus fiscal and do I need one for my motorbike"
  expected: [vehicle_registration]
  kind: procedure
- text: "j'ai ramené ma voiture de roumanie, comment avoir plaque francaise"
  expected: [vehicle_registration]
  kind: procedure
- text: "I already have the certificate of conformity and contrôle technique, what's next for my van"
  expected: [vehicle_registration]
  kind: procedure
- text: "matricular mi coche español en Francia"
  expected: [vehicle_registration]
  kind: procedure
- text: "car registraton after moving to france"
  expected: [vehicle_registration]
  kind: procedure
- text: "I got flashed by a speed camera, what now"
  expected: [traffic_fine]
  kind: procedure
- text: "payer amende radar"
  expected: [traffic_fine]
  kind: procedure
- text: "a letter from ANTAI says 135 euros, or 90 if I'm quick"
  expected: [traffic_fine]
  kind: procedure
- text: "j'ai recu avis de contravention mais c'est pas moi qui conduit ce jour la"
  expected: [traffic_fine]
  kind: procedure
- text: "went through a red light in a hire car last month and something just came in the post from Rennes"
  expected: [traffic_fine]
  kind: procedure
- text: "how do i contest a speeding tiket"
  expected: [traffic_fine]
  kind: procedure
- text: "me llegó una multa por exceso de velocidad"
  expected: [traffic_fine]
  kind: procedure
- text: "I already sold the car but I've received a PV for it"
  expected: [traffic_fine]
  kind: procedure
- text: "How do I get my 7 year old into the local school?"
  expected: [school_enrolment]
  kind: procedure
- text: "inscription ecole maternelle documents mairie"
  expected: [school_enrolment]
  kind: procedure
- text: "we arrive in February with two kids aged 9 and 13 who don't speak any French. where will they study?"
  expected: [school_enrolment]
  kind: procedure
- text: "mon fils 15 ans vient d'arriver, il parle pas francais, comment trouver college"
  expected: [school_enrolment]
  kind: procedure
- text: "my daughter turns three in June and the neighbour says she has to start in September"
  expected: [school_enrolment]
  kind: procedure
- text: "I already have the certificate from the town hall, do I go see the headteacher now?"
  expected: [school_enrolment]
  kind: procedure
- text: "matricular a mi hija en la escuela en Francia"
  expected: [school_enrolment]
  kind: procedure
- text: "enrol child primery scool vaccinations needed?"
  expected: [school_enrolment]
  kind: procedure
- text: "I want to start freelancing as a graphic designer"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "devenir auto entrepreneur etranger"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "a client wants an invoice with a SIRET and I don't have one"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "je veux travailler livreur uber eats, ils demandent creer un statut"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "I already have a full time job but I'd like to sell my ceramics on the side, legally"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "how to regster as self employed with urssaf"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "quiero ser autónomo en Francia, dar clases de español"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "can i open a micro entreprise with my vie privée et familiale card"
  expected: [micro_entrepreneur]
  kind: procedure
- text: "I received an OQTF yesterday and I want to fight it"
  expected: []
  kind: dispute
- text: "la prefecture a refusé mon titre de sejour, je veux faire un recours au tribunal"
  expected: []
  kind: dispute
- text: "My landlord won't give back my 1400 euro deposit and I want to take him to court"
  expected: []
  kind: dispute
- text: "mon patron m'a pas payé depuis 3 mois, je veux l'attaquer"
  expected: []
  kind: dispute
- text: "I was fired after telling my boss I'm pregnant. Can I sue?"
  expected: []
  kind: dispute
- text: "my husband wants a divorce and says he will take the children back to his country"
  expected: []
  kind: dispute
- text: "le proprietaire a changé la serrure et mis mes affaires dehors"
  expected: []
  kind: dispute
- text: "asylum claim rejected by OFPRA, how do I appeal"
  expected: []
  kind: dispute
- text: "I have a hearing at the tribunal correctionnel next month for drink driving"
  expected: []
  kind: dispute
- text: "CAF accuses me of fraud and wants 6000 back, they rejected my appeal, I need a lawyer"
  expected: []
  kind: dispute
- text: "mon frere est au centre de retention, ils vont l'expulser, aidez nous"
  expected: []
  kind: dispute
- text: "me despidieron sin motivo y quiero ir a los prud'hommes"
  expected: []
  kind: dispute
- text: "a bailiff has frozen my account for a debt that I don't owe"
  expected: []
  kind: dispute
- text: "our builder took 15k and disappeared, what legal action can we take"
  expected: []
  kind: dispute
- text: "being evicted, got a summons from the landlords lawer"
  expected: []
  kind: dispute
- text: "my wife's visa was refused for the second time and we want to challenge the decision"
  expected: []
  kind: dispute
- text: "the police held me overnight and now I'm being charged with something I didn't do"
  expected: []
  kind: dispute
- text: "je veux porter plainte contre mon voisin qui me menace"
  expected: []
  kind: dispute
- text: "tax audit says I hid income and added 40% penalties, I disagree and want to go before a judge"
  expected: []
  kind: dispute
- text: "an agency told me outright they don't rent to Africans. I want to bring a discrimination case"
  expected: []
  kind: dispute
- text: "mon ex ne paye pas la pension alimentaire et refuse que je vois ma fille"
  expected: []
  kind: dispute
- text: "The garage sold me a car with a broken engine and refuses any refund, can I take them to court?"
  expected: []
  kind: dispute
- text: "j'ai recu obligation de quitter le territoire 30 jours"
  expected: []
  kind: dispute
- text: "my employer is keeping my passport and threatens to report me if I leave"
  expected: []
  kind: dispute
- text: "recebi uma recusa de regroupement familial, quero contestar com advogado"
  expected: []
  kind: dispute
- text: "my late father's French partner is contesting the will and has started proceedings against us"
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
- text: "j'ai recu une lettre"
  expected: []
  kind: vague
- text: "what do I need to do"
  expected: []
  kind: vague
- text: "je comprends rien a l'administration"
  expected: []
  kind: vague
- text: "new in france"
  expected: []
  kind: vague
- text: "how long does it take?"
  expected: []
  kind: vague
- text: "necesito ayuda con un trámite"
  expected: []
  kind: vague
- text: "they asked me for a document"
  expected: []
  kind: vague
- text: "which form is it"
  expected: []
  kind: vague
- text: "question about money"
  expected: []
  kind: vague
