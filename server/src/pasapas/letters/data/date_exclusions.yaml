# Dates and periods that are no time limit for the reader.

# Before the date: a law, a birth, an earlier letter, a past event or a cancelled date.
excluded_prefix:
  - nee? le
  - naissance
  - depuis le
  - (mise?s?|mises) en recouvrement( le| du| au)?
  - (date d'|prise d'|prend* |avec |a )effet( le| au| du)?
  - en vigueur( le| au)?
  - initialement( <long_word>)?( le| au| pour le)?
  - au lieu du
  - <not_after par>(celui|celle) (du|prevue? le)
  - remplace <not_before par><words> du
  - annul(er|ons|ation) ... du
  - ancien(ne)? (date|rendez-vous|creneau|convocation|echeance)( limite)?( du)?
  - (rendez-vous|date|creneau|convocation) (annulee?|initiale?)( du)?
  - (indisponible|absente?|empechee?|pas (disponible|libre))( le)?
  - ne (venez|vous (presentez|deplacez)) (donc )?pas le
  - periode du( ... au)?
  - infraction( le| du)?
  - constatee le
  - et non( pas| plus)? (le|du|au)
  - (d'abord|precedemment|a l'origine|<not_after est|sont>normalement) <long_word> (le|au|pour le)
  - au plus tot( le)?
  - annul(er|ons|ation) ... (prevue?|fixee?) (le|au)
  - (loi|decret|arrete|ordonnance|circulaire|jugement)( <number_sign> ?<token>)? (en date )?du
  - (courrier|lettre|demande|decision|avis|facture)( <number_sign> ?<token>)? (en date )?du
  - (patient|attend)(er|re|ez) jusqu'au
  - (a|ont|avez) ete<not_before <scheduled>> ... le
  - n'aura (pas|plus) lieu le
  - ne (tenez|tenir) (pas|plus) compte ... (le|du)
  - entre le
  - date limite (de reponse de l'administration|d'instruction|de traitement)
  - (ouverture( (de la|des|du) <word>)?|debut des (inscriptions|depots))( le)?
  - naissance prevue le

# After the date: it is cancelled or has moved.
excluded_suffix:
  - <same_clause>(est|a ete|etant|doit etre|a du etre) (donc |malheureusement )?<cancelled><not_before en cas|si >
  - ((a|de) <time>,? )?ne (pourra|peut) (pas )?(etre (maintenu|honore|assure)e?|avoir lieu|se tenir)
  - ((a|de) <time>,? )?n'aura pas lieu
  - (ne s'applique plus|n'est plus valable|est sans objet|est caduque)
  - a (bien |deja )?ete (recue?|<paid>)
  - <same_clause>(est|etait) (erronee?|inexacte?|une erreur)

# Before the date: a time limit of an earlier letter, or one before which the reader must not act.
past_request:
  - bien <done>,?( <token>){0,10} avant (le|la date limite du)
  - (inutile de|ne pas vous|ne pas nous),?( <token>){0,10} avant le
  - ne vous (presentez|deplacez) pas,?( <token>){0,10} avant le
  - ne (pourrez|pouvez|sera|seront|pourra) pas,?( <token>){0,10} avant le
  - <past_request_verb>( <not_before <present_request>><clause_token>){0,16}
  - vous avez (bien )?(conteste|repondu|paye|regle|forme|depose)( <clause_token>){0,6},? dans le delai (de|d)
  - (n'avez (pas|plus) (a|besoin de)|(pas|plus) necessaire de)( <token>){0,10} avant le

# In the sentence: advertising, opening hours and optional services.
unrelated_notice:
  - ferme(e|s|es)? (au public|le|du|exceptionnellement)
  - fermeture (exceptionnelle|annuelle|estivale)
  - exceptionnellement ferme*
  - demenage(nt|ra)
  - offre (valable|reservee|soumise|speciale|de bienvenue)
  - profitez
  - promotion*
  - parrain*
  - jeu-concours
  - tirage au sort
  - gagne(z|r)
  - (\d ?€|euros|mois|frais|an|annee) (offerte?s?|gratuits?)
  - (notre|nouvelle) application
  - souscrivez ... beneficiez
  - (a|devez) conserver
  - conservez
  - (enquete|questionnaire) de satisfaction
  - donnez votre avis
  - portes ouvertes
  - (forum|salon) (de l'|des |du )<word>
  - webinaire
  - le saviez-vous
  - newsletter
  - fete
  - decouvrez
  - reunion publique
  - ouverte?s? a tous
  - entree libre
  - facultati(f|ve)
  - si vous le souhaitez
  - (adher|opt)(er|ez) ... (prelevement|mensualisation)
  - (adhesion|passer|passez) (au|a la) (prelevement|mensualisation)
  - vous mensualiser
  - moduler
  - (vaccination|depistage) ... (gratuite?|grippe)
  - campagne de (vaccination|depistage)
  - faites-vous vacciner
  - service de correction
  - corriger votre declaration
  - approvisionn* ... (prelevement|cette date)
  - (restee?|demeuree?)s? (sans (effet|suite|reponse)|infructueu*|vaine?s?)(?=\W{0,3}$)
  - voeux
  - spectacle
  - concert
  - ceremonie des
  - presence n'est pas
  - (convocation|invitation) ... vous (sera|parviendra)
  - n'hesitez pas
  - (bilan|examen) (de sante|de prevention|bucco-dentaire)
  - m'?t dents
  - delibere
  - ils (vous )?(demandent|invitent|reclament)
  - (reputee?|consideree? comme) (acceptee?|accordee?)
  - accord tacite
  - non-opposition
  - maintenance
  - job dating
  - permanences?
  - horaires d'(ete|ouverture)
  - vous accueill(e|ent|era|eront) uniquement
  - vous accueill(e|ent|era|eront) desormais
  - vous accueill(e|ent|era|eront) du
  - vous accueill(e|ent|era|eront) dans ses nouveaux
  - participez
  - sondage
  - votre avis (nous|compte)
  - passez (au|a la)
  - pensez a vous inscrire
  - collecte (de|des)
  - don du sang
  - (guichet|accueil|agence|bureaux?) ... transferee?s?
  - (contactez|ecrivez|appelez)-nous,? reponse
  - pouvez (obtenir de l'aide|vous faire aider)
  - si (l'on|on|quelqu'un) vous

# In the sentence: a period that applies only if something else happens.
general_rule:
  - (toute?|un|chaque|en cas de) (modification|demenagement|depart|vente|cession|perte|vol|sinistre)
  - (toute?|un|chaque|en cas de) (arret de travail|reprise|empechement|grossesse|naissance|deces)
  - en cas d'(empechement|impossibilite|absence|arret|indisponibilite|accident|hospitalisation)
  - si vous (ne pouvez|etes malade|tombez|constatez)
  - si vous (demenagez|changez|reprenez|retrouvez|quittez|partez|vendez|cessez)
  - si votre situation (change|evolue)
  - chaque (annee|changement|arret)
  - retractation
  - donnees (personnelles|sont conservees)
  - droits? d'acces
  - informatique et libertes
  - rgpd
  - conserv(ez|er) (ce|cet|cette)
  - operation non autorisee
  - date de debit
  - si (votre|la) (reclamation|recours) est rejetee?
  - en cas de rejet
  - (pourrez|devrez) (alors|ensuite)
  - a l'issue (de|du) (controle|l'entretien|la (visite|formation))
  - une fois (votre|le|la|que)
  - prevoyez un delai
  - vous recevrez ... (faudra|devrez)
  - (consider|reput)* ... (rejetee?|refusee?)
  - reponse aux
  - (sont|est) detruite?s?
  - toute absence
  - (lors|le jour) de votre (depart|sortie)
  - <not_after suite a|apres|d'>(toute?|un|chaque|en cas de) changement
  - (lorsque|quand) vous<not_before aurez (reuni|rempli|complete|signe)>
  - vous (disposerez|aurez)<not_before reuni|rempli|complete|signe>

# Before the date: the request is quoted, or is someone else's.
reported_request:
  - "[«\"“][^»\"”]{0,200}$"
  - (ils|elles|il|elle|on|qui) (vous |y )?<report_verb>
  - vous <stem>ant
  - (exigeant|reclamant)
  - (sms|courriels?|e?-mails?|messages?|appels?|courriers|lettres) ... <report_verb>
  - (frauduleu(x|ses?)|faux|fausses|escrocs|fraudeurs)
  - (des|ces|certaine?s) (societes|sites|officines|entreprises|organismes|individus|personnes)

# Around the date: the passage warns about scams.
scam_topic:
  - arnaques?
  - escro*
  - fraud*
  - faux
  - hameconnage
  - phishing
  - usurp*
  - se (faisant|font) passer
  - circulent
  - ne (pro)?vien(t|nent) pas
  - n'emane(nt)? pas
  - ne (les |leur )?(payez|reglez) (pas|rien)
  - mefiez*
  - trompeu*
  - n'y (repondez|donnez) pas
  - ignorez
  - (des|ces|certaine?s) (societes|sites|officines|entreprises|organismes) (prive|commercia)*

# In the clause: the period is the one after which silence counts as a decision.
implicit_decision:
  - rejet implicite
  - implicite de rejet
  - silence (garde|de l'<word>|du)
  - (absence de|sans) reponse ... vau(t|dra) (decision de )?(rejet|refus)
  - (absence de|sans) reponse de (notre part|nos services)

# Before the date: outweighs unrelated_notice, since this reader in particular is addressed.
personal_request:
  - convoquee?
  - votre rendez-vous
  - presentez-vous
  - (etes|serez) (attendue?|recue?)
  - contester
  - recours
  - devez<not_before conserver|approvisionner>
  - mais <imperative>

# After a period: it counts from this letter, so it is no general rule.
this_letter:
  - (a compter|a partir|a dater|suivant|apres) (<elided_word> ){0,5}(ce courrier|cette lettre|presente?|ce jour)
