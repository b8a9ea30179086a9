# The words around a date or a period that give its role.

# Before the date: it is a time limit, whoever must act.
limit_prefix:
  - avant( le| la date du| l'echeance du| ce)?
  - au plus tard( le| pour( le)?| a| a la date du| au)?
  - d'ici( le| au)?
  - (dates? )?limites?( (de|d'|du|pour) ?<words>)?( est)?( fixee| reportee)?( le| au| du)?
  - date butoir( ... (le|au))?
  - dernier (delai|jour)( <words>)?
  - delai( de <long_word>| imparti)?
  - delai ... (expir*|jusqu'|fixe|fin|acheve|termine|reporte) ?(le|au)
  - (avez|laissons|laisse|accordons)( donc| encore)? jusqu'au
  - passee? (le|la date du)
  - cloture des <long_word>( est| a ete)?( fixee)?( le| au)?
  - cloture de l'instruction( est| a ete)?( fixee)?( le| au)?
  - (payer|regler|acquitter|verser) (pour|a) l'echeance du
  - (date limite|delai|echeance) ... <rescheduled> (au|jusqu'au)
  - terme( du delai)?( est)? fixe( au)?
  - (reponse|retour|reglement|paiement|pieces|documents) (attendu|souhaite|exige|demande)e?s?( le| pour le)?
  - date de (retour|reponse)( <long_word>)?
  - (a retourner|a fournir|a transmettre) (le|pour le)
  - (ultime|dernier|nouveau) delai (au|jusqu'au)
  - (cotisations?|loyer|facture|impot) ... (arriv*|vien*) a echeance le

# After the date: it is a time limit, whoever must act.
limit_suffix:
  - au plus tard<not_before le>
  - dernier delai
  - (delai|terme) de rigueur
  - date limite<not_before d>
  - (est|sera|constitue) (la date limite|le dernier jour|le dernier delai)

# Before the date: it is a time limit only in a sentence that asks the reader to act.
end_prefix:
  - jusqu'au
  - entre le ... et( le)?
  - du( <not_before est |a ete ><token>){1,4} au
  - <not_after fixe|fixee|prevu|prevue|vous|convoque|convoquee>pour( le)?
  - si ... (pas|aucune?|rien)( ... | )(le|au|a la date du)
  - (a defaut|faute|sans|en l'absence) ... <not_after des|entre>(au|le|a la date du)

# Before the date: a payment falls due.
due_prefix:
  - echeance( de paiement)?( est)?( fixee)?( le| du| au)?
  - exigibles?( le| au)?
  - exigibilite
  - (payer|regler|payables?|due?s?) (le|au|pour le)

# Before the date: something starts.
start_prefix:
  - du
  - a (compter|partir) du

# After a period: introduces what the period is for.
purpose:
  - pour
  - afin (de|d')

# In the sentence: the payment is at a fine's reduced rate.
reduced_fine:
  - minoree?
  - minoration
  - diminu*
  - abattement
  - reduction de 20
  - (amende|montant|tarif) ... reduite?

# The payment is one of several.
instalment:
  - echeancier
  - mensualites?
  - plan d'apurement
  - <ordinal> (echeance|versement|acompte|paiement|reglement|virement)
  - (echeance|versement) (<number_sign> ?)?\d(?=\W{1,3}(le |au )?\d)
  - echeances
  - versements
  - delais de paiement
  - en (\d\d?|deux|trois|quatre|six|dix) fois
  - echelonn*
  - etalement
  - (verserez|reglerez|paierez|rembourserez) ... (chaque|par) mois

# A sum next to the date, as in a row of a schedule.
amount:
  - <amount>( le| au)?
  - <number>,\d\d

# Before the date: the action takes place on that day.
day_prefix:
  - <not_after prevu|prevue|des|apres|lieu|entre>le
  - soit

# A request that refers to the previous date.
back_reference:
  - <not_after mois|jours>(avant|d'ici|pour|au plus tard a) (cette (date|echeance)|ce terme)
  - d'ici la
  - (passee?|apres|au-dela de) cette date
  - a cette date
  - (dans|pendant|durant|passe|apres|au-dela de|avant la fin de|avant l'expiration de) ce (meme )?delai
  - (au-dela|ensuite)(?=,)
  - apres quoi

# A year, which shows that another date stands in between.
year:
  - 20\d\d

# The sentence addresses the reader.
reader:
  - vous
  - (votre|vos)<not_before rue|quartier|immeuble|espace|agence|centre|caisse>

# In the sentence: the reader is given time.
time_allowed:
  - vous disposez
  - vous avez (donc |encore )?jusqu
  - vous avez (donc |encore )?un delai
  - vous avez (donc |encore )?<number>
  - vous avez (donc |encore )?<word> (jours|mois|semaines?)
  - beneficiez d'un delai
  - il vous reste
  - delai ... vous (est|sont|a ete) (<long_word> )?(accorde|imparti|laisse|consenti|donne|ouvert)s?
  - vous (laiss|accord|donn)(e|ons)
  - (jours|semaines|mois) vous (est|sont) (accorde|imparti|laisse|donne)s?

# The whole text before a date that names neither an agent nor an action.
bare_limit:
  - (quand \? )?(avant le|au plus tard( le)?|d'ici le)
  - (quand \? )?(sous|dans les|dans (le|un) delai (de|d'))
  - (l'|votre )echeance ... <rescheduled> au
  - terme fixe
  - (le |ce )?delai( <words>)?
  - .{0,400}(date limite|date butoir|dernier delai).{0,70}
  - (terme|fin|expiration) du delai

# Before the date: the last day on which a document can be collected or a procedure is open.
last_day_prefix:
  - (a votre disposition|conservee?|tenue?s?|disponible|vous attend) ... <pickup_point>( ... | )jusqu'au
  - (inscription|campagne|depot|candidature|actualisation|declaration)s?( <token>){0,12} <closes> le
  - (peut|pourra) etre (retiree?|recuperee?)( ... | )jusqu'au
  - (dossiers|demandes|pieces|documents|inscriptions|paiements) ... (recu|accepte|depose|remis)e?s( ... | )<until>
  - inscriptions ... (lieu|deroul*|ouvertes|font|feront) ... au
  - (est|reste) (<word> )?reservee? jusqu'au

# Before the date: a document or a right expires.
validity_prefix:
  - (valables?|valides?|validite)( du ... au| jusqu'au)
  - expir(e|ent|era|ant|ation)( le)?
  - arriv* a (echeance|expiration)( le)?
  - fin de validite( le)?
  - prend(ra)? fin( le)?
  - prennent fin( le)?
  - cess(e|ent|era|eront) le

# A direct debit is mentioned, but the reader must pay by hand.
no_debit:
  - (pas|sans|aucun) ... prelevement
  - prelevement ... rejete
  - rejet ... prelevement
  - (ou|,) (par )?prelevement
  - par (virement|cheque)

# Above a schedule: its rows are paid to the reader.
payout_schedule:
  - (est|sont|sera|seront) versee?s?
  - vous (verserons|percevrez|recevrez (\d|la somme))
  - calendrier des (paiements|versements)

# Before the date: the sentence describes what happens after it.
late_prefix:
  - (apres|au-dela|posterieurement) (le|du|au)
  - (passe|a l'expiration d'|au-dela d') ?(le|un) delai (de|d')
  - (<start>|<word>, |reponse )au-dela d(e|es)?
  - (<done>|paiement|reglement|votre part) (au-dela d(e|es)?|apres|passee?s?)

# What a reader who acts late incurs.
loss:
  - rejete*
  - refuse*
  - irrecevables?
  - classe*
  - major*
  - penalites?
  - poursuites
  - caduc*
  - caduque
  - perd*
  - annule*
  - resilie*
  - detruit*
  - (pas|plus) (etre )?(pris|accepte|examine|traite|recevable)*
  - trop tard
  - aucune? ... ne sera (accepte|examine|pris|recu)e?
  - suspend*
  - radie*
  - clos(e|es)?
  - contentieux
  - (retourne|renvoye|reattribue)e?s?
  - (faudra|devrez) (refaire|recommencer|deposer une nouvelle)

# Before the date: a marker that is rarely used for anything but a request.
strict_prefix:
  - avant le
  - au plus tard le
  - sous

# Above the sentence: it describes how to appeal.
appeal_heading:
  - pas d'accord( avec cette decision)?
  - (voies?|delais?) de recours
  - contest(er|ez)( cette decision)?
  - contestations?

# After the date: what follows if the reader does not act.
consequence:
  - a defaut
  - faute de quoi
  - sans quoi
  - sans (reponse|retour)
  - passee? (ce delai|cette date)
  - sous peine

# After the date: the same clause gives the real time limit.
later_limit:
  - ^[^€;(]{0,60}(avant le|au plus tard le)

# Before the date: it starts or ends a range of days, or names a past or regular event.
range_prefix:
  - du
  - au
  - jusqu'au
  - (des|apres|vers|entre) le
  - entre ... et( le)?

# Above a schedule: its dates are time limits.
limit_heading:
  - dates? limites?
  - a (payer|regler) (avant|au plus tard|jusqu'au)

# A back_reference that describes what happens after the date.
late_reference:
  - passee?
  - apres
  - au-dela
  - ensuite

# Around an instalment: the reader is paying off a debt.
repayment_plan:
  - dette
  - echeancier
  - delais? de paiement
  - plan d'apurement
  - (echelonn|etal)*

# The sentence supposes that the reader has not acted.
failure:
  - a defaut
  - faute (de|d')
  - sans (reponse|retour|paiement|reglement|regularisation)<not_before <from_sender>>
  - si<not_before vous n'avez (pas|rien) recu> <failure_clause>
  - (s'il|s'ils|si elles?) (reste|restent|demeure|est toujours) (incomplete?|impayee?)s?
  - (s'il|s'ils) <failure_clause>
  - si (votre|vos|le) <word> (nous )?(intervient|parvien(t|nent)|arriv(e|ent)|(est|sont) recue?s?)

# The whole text before a date: a short label, such as "Retour du dossier :".
field_label:
  - "<not_before prochain|dernier|ouverture|debut>(<elided_word> ){0,4}<elided_word> ?:"

# Before the date: it belongs to a side clause, not to the request.
side_clause:
  - qui (<word> ){1,2}le
  - <not_before avant><stem>ant le
  - (noter|notez|sachez) que ... le

# Before a period: something waits for the reader, which sets a time limit only if a request refers back to it.
holding_prefix:
  - ((conserv|gard|reserv|maint[ei])*|ouverte?s?|valables?|disponibles?|disposition|attente)( ... (pendant|durant))?
  - (conserv|gard|reserv)* ... (duree|periode) (de|d)
