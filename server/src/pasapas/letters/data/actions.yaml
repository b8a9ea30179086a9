# What happens by a date, by DateRole. The cue nearest to the date decides, among those that suit the agent.

# The reader pays.
payment:
  - (pay|regl)(er|ez|ant)
  - payables?
  - paiement
  - telepaiement
  - reglement
  - acquitt*
  - solder
  - soldez
  - exigib*
  - apurer
  - reglerez
  - paierez
  - <not_after vous>(rembourser|verser|reverser|virer)
  - remboursez
  - versez
  - approvisionn*
  - reapprovisionn*
  - (re)?crediter
  - couvrir
  - constituer la provision
  - (un|votre|sans) (virement|cheque|versement)
  - amende
  - minoree?
  - forfaitaire
  - consign(er|ez|ation)
  - etre (payee?|reglee?|acquittee?|remboursee?|versee?|soldee?)s?
  - (<transfer>|cheque|somme) ... (parvenir|intervenir|nous adresser)
  - (<transfer>|cheque|somme) ... etre (effectue|recue?|adressee?)
  - regulariser (votre|cette|cet|ce|le|la) (dette|impaye|decouvert|solde|somme|arriere|compte)
  - vous liberer de
  - (cotisations?|loyer|facture|impot) ... (arriv*|vien*) a echeance

# The reader answers, sends something or completes a formality.
reply:
  - repondre
  - repondez
  - reponse
  - observations
  - sans nouvelles?
  - retour
  - (re)?inscriptions?
  - depot des?
  - actualisation
  - declarations?
  - cloture de l'instruction
  - (r?envoy|retourn|adress|communiqu|depos|televers)(er|ez|ant)
  - (complet|declar|sign|confirm|valid|justifi|actualis|regularis|renouvel|effectu)(er|ez)
  - (contact|demand|design|renseign|inform|signal|indiqu|rappel)(er|ez)
  - (retir|recuper|liber|quitt|restitu)(er|ez)
  - transmett(re|ez)
  - fourni(r|ssez)
  - produi(re|sez)
  - rempli(r|ssez)
  - joi(ndre|gnez)
  - remett(re|ez)
  - inscri(re|vez)
  - parvenir
  - mett(re|ez) a jour
  - (prendre|prenez) (un )?(rendez-vous|contact)

# The reader contests a decision.
appeal:
  - contest*
  - recours
  - reclamations?
  - opposition
  - opposer
  - pourvoi
  - (faire|interjeter|relever|delai d'|susceptible d'|frappee? d') ?appel
  - l'appel<not_before de>
  - requete en exoneration
  - deferee?
  - (tribunal|juge|commission) ... etre saisie?
  - refuser (ces|cette|la|les)
  - votre refus
  - resilier ... sans frais
  - desaccord
  - pas d'accord
  - (devant|aupres de) la commission de recours
  - litige
  - saisi(r|ssez|ne)( de| du)? (la |le |l')?(commission|tribunal|juge|cour|mediateur|conciliateur)
  - (devant|aupres du|aupres de) (le |la )?(tribunal|juge|cour)(?! ... (le \d|audience))

# The reader attends, or receives a visit or a call.
appointment:
  - <not_after sur|sans>rendez-vous<not_before sur|dans votre espace>
  - rdv
  - convoqu*
  - convocation
  - convi(er|ons|ee?)
  - audience
  - comparaitre
  - comparution
  - entretien
  - audition
  - creneau
  - (vous|se) (y )?(presenter|rendre)
  - presentez-vous
  - (etes|serez) attendue?
  - vous attend(ons|s)?
  - serez (recue?|entendue?)
  - etre presente?
  - assister
  - venir
  - venez
  - vous recevoir
  - vous recevr(a|ai|ons)
  - vous rencontrer
  - vous accueillir
  - vous appeller(a|ai|ons)
  - vous telephoner(a|ai|ons)
  - remise? au guichet
  - remise de votre
  - visite
  - examen (medical|civique)
  - etat des lieux
  - reunion
  - session
  - seance
  - atelier
  - journee
  - jour \d
  - formation
  - expertise
  - conciliation
  - epreuves?
  - test
  - evaluation
  - controle (medical|a domicile)
  - (se|me|nous) (presenter|rendr)(a|ai|ons|ont)
  - (interviendra|passera|viendra|se deplacera) (dans votre|a votre|chez)
  - passage d(u|e notre|'un)
  - (sera|est) (appelee|evoquee|plaidee|renvoyee|jugee)
  - affaire ... examinee
  - prise d(e vos|') ?empreintes
  - votre presence<not_before en france|sur le territoire>
  - (passerai|passerons|viendrai) (a votre|chez)
  - inscrite au role
  - (debut des|premier|vos) cours
  - (votre|la) consultation<not_before de votre|du dossier|des|en ligne>
  - (second|nouveau|dernier) passage
  - hospitalisation
  - vous examiner
  - (plombier|technicien|agent|controleur|enqueteur|expert) (viendra|passera|interviendra)

# The sender takes the money without the reader acting.
debit:
  - prelevee?s?
  - preleverons
  - prelevements?<not_before a la source|sociaux>
  - debitee?s?
  - debiterons
  - retiendrons
  - (sera|seront|une|la|les|des|par|premiere|derniere) retenue?s?<not_before a la source>
  - retenues? (de|sur|mensuelles?)

# The sender pays the reader.
payout:
  - (versee?|viree?|remboursee?|creditee?|restituee?)s?
  - (sera|seront) payee?s?
  - mise? en paiement
  - prochain (paiement|versement)
  - date (de|du) (versement|virement)
  - vous (verserons|rembourserons|restituerons|verser|rembourser)
  - percevrez
  - recevrez (un virement|la somme)
  - (virement|remboursement|versement|paiement) prevu
  - <transfer> ... (sera effectue|interviendra|aura lieu)

# A document or a right lasts until the date.
validity:
  - valables?
  - valides?
  - validite
  - expir(e|ent|era|ant|ation)
  - (arriv*|vient) a (echeance|expiration|son terme)
  - prend(ra)? fin
  - prennent fin
  - fin de (vos )?droits?
  - droits? ... (ouverts?|prolonges?|maintenus?|renouveles?)
  - est (accordee|attribuee?|renouvelee?)
  - se termine*
