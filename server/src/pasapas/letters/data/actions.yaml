# Who does what by a date. The cue nearest to the date decides.
payment:
  - payer|payez|payables?|paiement|telepaiement|regler|reglez|reglement|acquitt*|solder|soldez|exigib*|apurer
  - (?<!vous )(rembourser|verser)|remboursez|versez|approvisionn*|amende|consign(er|ation)|montant (minore|forfaitaire)|tarif minore
  - etre (payee?|reglee?|acquittee?|remboursee?|versee?|soldee?)s?
  - (paiement|reglement|versement|virement|cheque|somme|remboursement) ... (parvenir|intervenir|etre effectue|etre recue?)
  - regulariser (votre |cette |cet |ce |le |la )(dette|impaye|decouvert|solde|somme|arriere)
reply:
  - repondre|repondez|(sans|de|votre|toute|aucune) reponse|reponse (attendue|souhaitee|requise|obligatoire)|observations|sans nouvelles?
  - (r?envoy|retourn|adress|communiqu|complet|depos|declar|sign|confirm|valid|justifi|contact|actualis|regularis)(er|ez)
  - (retir|recuper|renouvel|demand|effectu|telecharg|televers|renseign|inform|signal|indiqu|rappel|liber|quitt|restitu)(er|ez)
  - transmett(re|ez)|fourni(r|ssez)|produi(re|sez)|rempli(r|ssez)|joi(ndre|gnez)|remett(re|ez)|inscri(re|vez)|souscrire|parvenir
  - devez|devrez|doit|doivent|devra|devront|faudra|merci de|veuillez|pensez a|n'oubliez pas|il vous appartient|mett(re|ez) a jour
  - (prendre|prenez) (un )?(rendez-vous|contact)|attendons|recevons pas|pas recus?|pas parvenue?s?|inscriptions?|depot des?|retour
  - a defaut d(e|')|faute d(e|')|en l'absence d(e|')|sans (regularisation|action|manifestation|demarche|reception)|retrait|reinscriptions?
  - actualisation|declarations?|renouvellement
appeal:
  - contest*|recours|reclamations?|opposition|opposer|pourvoi|(faire|interjeter|relever|delai d'|susceptible d'|frappee? d') ?appel|l'appel
  - saisi(r|ssez|ne)( de| du)? (la |le |l')?(commission|tribunal|juge|mediateur|conciliateur|cour)|requete en exoneration|deferee?
  - (tribunal|juge|commission) ... etre saisie?|refuser (ces|cette|la|les)|resilier ... sans frais|desaccord
appointment:
  - rendez-vous(?! (sur|dans votre espace))|rdv|convoqu*|convocation|audience|comparaitre|comparution|entretien|(vous|se) presenter|presentez-vous
  - (etes|serez) attendue?|vous attend(ons|s)?|vous (recevoir|recevr(a|ai|ons)|rencontrer|accueillir)|serez recue?|votre presence|etre presente?|assister
  - visite|examen medical|etat des lieux|reunion|session|seance|atelier|journee|jour \d|formation|expertise|conciliation|epreuves?
  - se presentera|passera (a votre|chez)|se rendra|(sera|est) (appelee|examinee|evoquee|renvoyee) a
  - (interviendra|passera|viendra|se deplacera) (dans votre|a votre|chez)|audition|creneau|passage d(u|e notre|'un)|venir|venez
debit:
  - prelevee?s?|preleverons|prelevements?(?! a la source| sociaux)|debitee?s?|debiterons|retenues?|retiendrons
  - (sera|seront|etre) (\w{4,16} )?(prelevee?|debitee?|retenue?)s?
  - prelevements? ... (sera|seront|interviendra|aura lieu|auront lieu)( effectues?| presentes?)?
payout:
  - (sera|seront|va etre|vous est|vous sont) (\w{4,16} )?(versee?|viree?|remboursee?|creditee?|restituee?|payee?)s?
  - vous (verserons|rembourserons|restituerons|verser|rembourser)|serez rembourse*|percevrez|recevrez (un virement|la somme)|mise? en paiement
  - (virement|remboursement|versement|paiement) ... (sera effectue|interviendra|aura lieu)|prochain (paiement|versement)
validity:
  - valables?|valides?|validite|expir(e|ent|era|ant|ation)|(arriv\w{1,4}|vient) a (echeance|expiration|son terme)|prend(ra)? fin|prennent fin
  - fin de (vos )?droits?|droits? ... (ouverts?|prolonges?|maintenus?|renouveles?)|est (accordee?|attribuee?|renouvelee?)|se termine*
sender_action:
  - (?<!qui vous )(?<!qui )(sera|seront)(?! (due?s?|exigibles?|necessaires?|a ))|serez (informee?|avisee?|contactee?|prevenue?|avertie?)|recevrez|parviendr(a|ont)
  - \w{2,12}[edr]rons|\w{2,12}erai|interviendra|reviendra|vous (repondra|contactera|informera|adressera|enverra)|statuera|rendra
  - nous (allons|nous engageons a) (vous )?\w{3,15}|s'engage a (vous )?\w{3,15}|vous (repondre|adresser|informer|transmettre|envoyer)
  - (administration|service|commission|caisse|prefet|mediateur|bailleur|banque|tribunal|nous|employeur) (dispos(e|ent|ons)|doit \w{3,15})
  - silence|(absence de|sans|defaut de) reponse (de (notre|l'administration|la|nos|sa)|du)|delibere
  - (traitement|instruction|fabrication) ... (est de|prend)
