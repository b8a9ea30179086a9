# `cues` maps a combination of concepts from synonyms/ to its strength: 1 hints at the procedure, 3 names it, and
# more outranks another procedure that the same words name. `examples` are model-written phrasings.
- code: first_tax_return
  cues:
    tax: 1.3
    tax_return|tax_residence: 2.5
    declare + income|tax: 2.2
    tax|tax_return + first_time|arrival: 3
    declare + income + first_time|arrival: 3
    tax + employer|student|partner: 1.8
  examples:
    - I moved to France last year and have to declare my income
    - How do I file French taxes for the first time?
    - Tax is already taken from my salary, do I still have to file a return?
    - My colleagues say everyone sends a form in spring about what they earned
    - I am a student with almost no income, must I declare anything?
    - I started working here last year and never told the government what I earn
    - They ask for an avis d’imposition and I have never had one
    - Do my wife and I file together, on paper or online?
    - Je dois faire ma première déclaration de revenus
    - Je travaille en France depuis un an et je n’ai jamais déclaré mes salaires
    - Comment remplir le formulaire papier des impôts ?
    - On me demande un avis d’imposition ou de non-imposition, comment l’obtenir ?
    - Mes collègues disent qu’il faut déclarer en mai ce que j’ai gagné
    - It’s my first April here and people keep mentioning a yearly deadline with the tax people
    - My friend received a pre-filled form and I got nothing
    - Back home my employer handled everything, here apparently I have to report my wages myself
    - I have lived here two years and never filed, am I in trouble?
    - I only worked a few months as an intern or teaching assistant, do I report that pay?
    - C’est ma première année, je ne sais pas comment marchent les impôts
    - Je n’ai pas reçu de déclaration préremplie
    - Je suis étudiante avec un petit job, dois-je déclarer ?

- code: tax_number
  cues:
    tax_number: 3.5
    tax_account: 2
    tax + number: 2.5
    tax_account + login|open|number: 3.3
    tax + login: 2.7
  examples:
    - How do I get a French tax number?
    - The tax website wants an identifier that I was never given
    - I can’t create my online account on impots.gouv
    - My bank asks for my French TIN
    - Where do I find my numéro fiscal?
    - The tax office doesn’t know me and I can’t log in
    - Je n’ai pas de numéro fiscal
    - Impossible de créer mon espace sur le site des impôts sans identifiant
    - Comment obtenir le numéro à 13 chiffres pour me connecter ?
    - The form asks for a reference printed on a previous tax notice, which I never had
    - FranceConnect wants my tax login but I am not in their system
    - How do I register with the tax office and get my credentials?
    - Le site me demande un numéro d’accès en ligne et un revenu fiscal de référence
    - Je ne suis pas connu des impôts, comment avoir mes identifiants ?

- code: foreign_income
  cues:
    tax_treaty: 3.7
    abroad + passive_income: 3.5
    abroad + income: 2.3
    abroad + income|rent|employer + tax|declare|tax_return: 3.3
    abroad + passive_income + tax|declare|tax_return: 4
    passive_income + tax|declare: 2.5
    abroad + tax: 2.2
    abroad + home + tax|declare|rent: 3.2
    abroad + second_home: 2.5
  examples:
    - I receive a pension from the UK, is it taxed in France?
    - I rent out my old flat back home
    - I work remotely for an American company and already pay tax there
    - How do I avoid being taxed twice on my dividends?
    - Where does the salary that I earned abroad before moving go?
    - I sold shares in my home country, does France need to know?
    - Tenants in my house overseas pay me every month
    - Je touche une retraite de mon pays, faut-il la déclarer ?
    - J’ai un appartement loué à l’étranger qui me rapporte de l’argent
    - Je vis en France et je travaille en Suisse
    - Déclarer des revenus de source étrangère déjà imposés
    - Money comes in from abroad every month and is already taxed there
    - I live here but my job is across the border
    - My former government sends my retirement money
    - I earn royalties and interest from investments overseas
    - Which exchange rate do I use for what I was paid in pounds or dollars?
    - Je reçois de l’argent de mon pays pour un travail à distance
    - Mes locataires au pays me versent un loyer

- code: foreign_accounts
  cues:
    foreign_account_form: 4
    online_account: 2.3
    abroad + account: 2.5
    abroad + account|bank + keep: 3.3
    account + declare: 2.7
    online_account + declare|tax|tax_return: 4
    abroad + account|bank + declare|tax|tax_return|fine: 4
    account + fine: 2.8
    account + keep: 2.8
  examples:
    - I still have a bank account in my home country
    - Do I have to declare Revolut or Wise?
    - Does France need to know about my savings overseas?
    - I heard there is a fine for each account that you don’t list
    - My old account is empty and I never use it, does it count?
    - I hold crypto on an exchange outside France
    - I left some money in a bank back home
    - J’ai gardé un compte dans mon pays, je dois le dire aux impôts ?
    - Déclarer un compte ouvert, utilisé ou fermé à l’étranger
    - Mon compte N26 a un IBAN allemand
    - I never closed my current account when I left
    - Must I list every bank where I hold money outside France?
    - I use an app with a Lithuanian or Belgian IBAN
    - I share an account with my mother in my country
    - Je n’ai jamais fermé mon compte là-bas
    - J’ai de l’épargne et une assurance vie hors de France

- code: withholding_rate
  cues:
    withholding: 3
    withholding + change|lower_or_raise: 4
    rate + payslip|income|tax|employer: 3.2
    rate + change|lower_or_raise: 2.5
    tax + deduction + payslip|income|employer: 3.4
    tax + payslip: 2.5
    tax|deduction + payslip|income|employer + lower_or_raise: 3.5
  examples:
    - My employer takes too much tax from my pay
    - How do I change the percentage on my payslip?
    - My income dropped and the monthly deduction is still the same
    - HR applied the neutral rate because I am new
    - We got married or had a baby, can the tax taken each month go down?
    - I want a separate rate from my husband, who earns more
    - Modifier mon taux de prélèvement à la source
    - On me retire trop d’impôt sur ma fiche de paie
    - Mon salaire a baissé, comment payer moins chaque mois ?
    - My net pay is lower than expected because of a line called impôt sur le revenu
    - Nothing is deducted from my wages and I fear a big bill next year
    - I got a raise or stopped working and want the deductions to follow
    - The tax office debits an advance every month for income that I no longer have
    - Mon employeur applique un pourcentage qui ne correspond pas à ma situation
    - Signaler un mariage ou une naissance pour ajuster ce qui est prélevé

- code: tax_correction
  cues:
    mistake + tax|tax_return: 3.7
    mistake + declare: 3.3
    change|attach + tax_return: 3.3
    change|attach + tax_return|tax|declare + submitted: 3.7
    mistake + tax_notice|tax_credit: 3.7
    mistake + submitted|income: 2.7
    tax_notice|tax_credit: 1.5
  examples:
    - I made a mistake on my tax return
    - I forgot to include my child or some income when I filed
    - The amount on my tax notice is wrong
    - Can I change my declaration after sending it?
    - I typed the wrong figure in a box and only noticed now
    - I paid too much last year because I missed a deduction, can I claim it back?
    - My notice shows me as single although I am married
    - Je me suis trompé dans ma déclaration
    - J’ai oublié de déclarer des frais de garde ou des dons
    - Mon avis d’impôt contient une erreur, comment faire une réclamation ?
    - I realised after signing that I entered my salary twice
    - I already sent my return but something is missing
    - The figures on the assessment don’t match what I earned
    - I clicked submit too early, can I redo it?
    - J’ai validé trop vite et il manque un montant
    - J’ai coché la mauvaise case l’an dernier
    - Le montant déclaré ne correspond pas à la réalité

- code: tax_payment_plan
  cues:
    instalments: 2
    instalments + debt|cannot_pay: 3
    tax + instalments|cannot_pay: 4
    tax + debt: 3
    tax + job_loss: 2.7
    cannot_pay: 1.8
  examples:
    - I can’t pay my tax bill
    - Can I pay what I owe the tax office over several months?
    - I lost my job and the tax is due next week
    - The notice asks for 2,000 euros and I don’t have the money
    - I missed the payment date and they added 10 percent
    - Je ne peux pas payer mes impôts en une fois
    - Demander un délai de paiement ou un échéancier au Trésor public
    - La somme à régler est trop grosse, je suis au chômage
    - The amount is right but it is more than I have in savings
    - I got a huge bill from the tax office in September and need a few more months
    - The next direct debit will bounce
    - Can I arrange to pay a little each month?
    - Je dois 2 000 euros au fisc et mon compte est vide
    - Je voudrais un arrangement pour régler plus tard

- code: property_occupancy
  cues:
    occupancy: 3.3
    occupancy + home|ownership|tax|second_home: 4
    second_home: 2
    ownership + home: 2.2
    ownership + home + declare|tax: 3.4
    second_home + declare|tax|ownership: 3.3
    home + declare + tax: 3.1
    home + tax: 2
  examples:
    - I bought a flat in France, what do I tell the tax office?
    - The tax office asks who lives in my house
    - We own a holiday home that is empty most of the year
    - My tenant left and a new one moved in
    - What is Gérer mes biens immobiliers?
    - The notaire said that owners must declare how the property is used
    - Je viens d’acheter une maison, quelle déclaration faire ?
    - Déclaration d’occupation de ma résidence principale ou secondaire
    - Je suis propriétaire et je dois indiquer qui habite le logement
    - We got the keys to our farmhouse and signed at the notaire
    - My online tax space lists my flat and asks about its use
    - I lend my studio to a relative, or let it on Airbnb
    - We are billed as if our main home were a second home
    - Nous avons signé l’acte de vente chez le notaire
    - Mon bien est vacant ou loué, les impôts veulent le savoir
