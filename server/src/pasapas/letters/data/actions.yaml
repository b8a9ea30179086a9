# What happens by a date. The cue nearest to the date decides, among those that suit the agent.
payment:
  - payer|payez|payables?|paiement|telepaiement|regler|reglez|reglement|acquitt*|solder|soldez|exigib*|apurer|reglerez|paierez
  - (?<!vous )(rembourser|verser|reverser|virer)|remboursez|versez|approvisionn*|reapprovisionn*|(re)?crediter|couvrir|constituer la provision
  - (un|votre) (virement|cheque|versement)|amende|minoree?|forfaitaire|consign(er|ez|ation)|etre (payee?|reglee?|acquittee?|remboursee?|versee?|soldee?)s?
  - (paiement|reglement|versement|virement|cheque|somme|remboursement) ... (parvenir|intervenir|etre effectue|etre recue?|etre adressee?|nous adresser)
  - regulariser (votre |cette |cet |ce |le |la )(dette|impaye|decouvert|solde|somme|arriere|compte)
reply:
  - repondre|repondez|reponse|observations|sans nouvelles?|retour|(re)?inscriptions?|depot des?|actualisation|declarations?|cloture de l'instruction
  - (r?envoy|retourn|adress|communiqu|complet|depos|declar|sign|confirm|valid|justifi|contact|actualis|regularis|design)(er|ez)
  - (retir|recuper|renouvel|demand|effectu|televers|renseign|inform|signal|indiqu|rappel|liber|quitt|restitu)(er|ez)
  - transmett(re|ez)|fourni(r|ssez)|produi(re|sez)|rempli(r|ssez)|joi(ndre|gnez)|remett(re|ez)|inscri(re|vez)|parvenir|mett(re|ez) a jour
  - (prendre|prenez) (un )?(rendez-vous|contact)
appeal:
  - contest*|recours|reclamations?|opposition|opposer|pourvoi|(faire|interjeter|relever|delai d'|susceptible d'|frappee? d') ?appel|l'appel(?! de)
  - saisi(r|ssez|ne)( de| du)? (la |le |l')?(commission|tribunal|juge|mediateur|conciliateur|cour)|requete en exoneration|deferee?
  - (tribunal|juge|commission) ... etre saisie?|refuser (ces|cette|la|les)|votre refus|resilier ... sans frais|desaccord|pas d'accord
  - (devant|aupres d(u|e)) (le |la )?(tribunal|juge|cour|commission de recours)(?! ... (le \d|audience))|litige
appointment:
  - (?<!sur )(?<!sans )rendez-vous(?! (sur|dans votre espace))|rdv|convoqu*|convocation|convi(er|ons|ee?)|audience|comparaitre|comparution|entretien|audition|creneau
  - (vous|se) (y )?(presenter|rendre)|presentez-vous|(etes|serez) attendue?|vous attend(ons|s)?|serez (recue?|entendue?)|votre presence|etre presente?|assister|venir|venez
  - vous (recevoir|recevr(a|ai|ons)|rencontrer|accueillir|appeller(a|ai|ons)|telephoner(a|ai|ons))|remise? au guichet|remise de votre
  - visite|examen (medical|civique)|etat des lieux|reunion|session|seance|atelier|journee|jour \d|formation|expertise|conciliation|epreuves?|test|evaluation|controle (medical|a domicile)
  - (se|me|nous) (presenter|rendr)(a|ai|ons|ont)|(interviendra|passera|viendra|se deplacera) (dans votre|a votre|chez)|passage d(u|e notre|'un)|(sera|est) (appelee|evoquee|plaidee|renvoyee)
debit:
  - prelevee?s?|preleverons|prelevements?(?! a la source| sociaux)|debitee?s?|debiterons|retenue?s?|retiendrons
payout:
  - (versee?|viree?|remboursee?|creditee?|restituee?)s?|(sera|seront) payee?s?|mise? en paiement|prochain (paiement|versement)|date (de|du) (versement|virement)
  - vous (verserons|rembourserons|restituerons|verser|rembourser)|percevrez|recevrez (un virement|la somme)|(virement|remboursement|versement|paiement) prevu
  - (virement|remboursement|versement|paiement) ... (sera effectue|interviendra|aura lieu)
validity:
  - valables?|valides?|validite|expir(e|ent|era|ant|ation)|(arriv\w{1,4}|vient) a (echeance|expiration|son terme)|prend(ra)? fin|prennent fin
  - fin de (vos )?droits?|droits? ... (ouverts?|prolonges?|maintenus?|renouveles?)|est (accordee|attribuee?|renouvelee?)|se termine*
