# Words that make the date a time limit, whoever must act.
limit_prefix:
  - avant( le| la date du| l'echeance du| ce)?|au plus tard( le| pour( le)?| a| a la date du| au)?|d'ici( le| au)?
  - (dates? )?limites?( (de|d'|du|pour) ?[\w' ]{3,45})?( est)?( fixee| reportee)?( le| au| du)?|date butoir( ... (le|au))?
  - dernier (delai|jour)( [\w' ]{3,35})?|delai( de \w{4,14}| imparti)?|delai ... (expir*|jusqu'|fixe|fin|acheve|termine|reporte) ?(le|au)
  - (avez|laissons|laisse|accordons)( donc| encore)? jusqu'au|passee? (le|la date du)
  - cloture (des \w{4,14}|de l'instruction)( est| a ete)?( fixee)?( le| au)?
  - (payer|regler|acquitter|verser) (pour|a) l'echeance du
  - (date limite|delai|echeance) ... (repoussee?|reportee?|prolongee?|prorogee?|avancee?) (au|jusqu'au)
limit_suffix:
  - au plus tard(?! le)|dernier delai|(delai|terme) de rigueur|date limite(?! d)
# Words that make the date a time limit only in a sentence that asks the reader to act.
end_prefix:
  - jusqu'au|entre le ... et( le)?|du( (?!est |a ete )\S{1,10}){1,4} au|(?<!fixe )(?<!fixee )(?<!prevu )(?<!prevue )(?<!vous )(?<!convoque )(?<!convoquee )pour le
  - (a defaut|faute|sans|en l'absence) ... (au|le|a la date du)
  - si ... (pas|aucune?|rien)( ... | )(le|au|a la date du)
due_prefix:
  - echeance( de paiement)?( est)?( fixee)?( le| du| au)?|exigibles?( le| au)?|exigibilite|(payer|regler|payables?|due?s?) (le|au|pour le)
start_prefix:
  - du|a (compter|partir) du
not_appointment_prefix:
  - a (compter|partir) du|jusqu'au|des le|apres le
excluded_prefix:
  - (loi|decret|arrete|ordonnance|circulaire|jugement|courrier|lettre|demande|decision|avis|facture)( n[°o] ?\S{1,15})? (en date )?du
  - nee? le|naissance|depuis le|(mise?s?|mises) en recouvrement( le| du| au)?|(date d'|prise d'|prend* |avec |a )effet( le| au| du)?|en vigueur( le| au)?
  - initialement( \w{4,10})?( le| au| pour le)?|au lieu du|(?<!par )(celui|celle) (du|prevue? le)|remplace (?!par)[\w' -]{2,40} du|annul(er|ons|ation) ... du|ancienne date
  - periode du( ... au)?|(a|ont|avez) ete ... le|infraction( le| du)?|constatee le
  - et non( pas| plus)? (le|du|au)|(d'abord|precedemment|a l'origine) \w{4,10} (le|au|pour le)|au plus tot( le)?|annul(er|ons|ation) ... (prevue?|fixee?) (le|au)
excluded_suffix:
  - ((?!remplac|et |mais |qui |car |le \d|du |au |celui|celle)[^ ;]{1,15} ){0,9}(est|a ete|etant|doit etre|a du etre) (donc |malheureusement )?(annule|reporte|deplace|decale|avance|remplace|supprime|repousse|renvoye|prolonge|proroge)e?(?! en cas| si )
  - ((a|de) \d\d? ?(h|heures?) ?(\d\d)?,? )?(ne pourra|ne peut|n'aura) (pas )?(etre (maintenu|honore|assure)|avoir lieu|lieu|se tenir)e?
# A time limit of an earlier letter, or one before which the reader must not act.
past_request:
  - (deviez|devai(t|ent)|etai(t|ent)(?! pas)|etiez|aviez|avions|avai(s|t)|invitais|demandais|auriez du|aurait du|demandions|invitions|invitait|demandait|disposiez)( (?!demandons|invitons|prions|merci|veuillez|devez|doit|mais)[^ ,;]{1,20}){0,16}
  - (bien (recu|transmis|envoye|regle|paye|depose|effectue)|inutile de|ne vous (presentez|deplacez) pas|ne pas (vous|nous)|ne (pourrez|pouvez|sera|seront|pourra) pas),?( [^ ;]{1,20}){0,10} avant (le|la date limite du)
# Advertising, opening hours and optional services.
unrelated_notice:
  - ferme(e|s|es)? (au public|le|du|exceptionnellement)|fermeture (exceptionnelle|annuelle|estivale)|exceptionnellement ferme*|demenage(nt|ra)
  - offre (valable|reservee|soumise|speciale|de bienvenue)|profitez|promotion*|parrain*|jeu-concours|tirage au sort|gagne(z|r)|(\d ?€|euros|mois|frais|an|annee) (offerte?s?|gratuits?)|(notre|nouvelle) application|souscrivez ... beneficiez|(a|devez) conserver|conservez
  - (enquete|questionnaire) de satisfaction|donnez votre avis|portes ouvertes|(forum|salon) (de l'|des |du )\w{3,14}|webinaire|le saviez-vous|newsletter|fete|decouvrez|reunion publique|ouverte?s? a tous|entree libre|facultati(f|ve)|si vous le souhaitez
  - (adher|opt)(er|ez) ... (prelevement|mensualisation)|(adhesion|passer|passez) (au|a la) (prelevement|mensualisation)|vous mensualiser|moduler
  - (vaccination|depistage) ... (gratuite?|grippe)|campagne de (vaccination|depistage)|faites-vous vacciner|service de correction|corriger votre declaration
  - approvisionn* ... (prelevement|cette date)
  - (restee?|demeuree?)s? (sans (effet|suite|reponse)|infructueu*|vaine?s?)(?=\W{0,3}$)|voeux|spectacle|concert|ceremonie des
  - presence n'est pas|(convocation|invitation) ... vous (sera|parviendra)
  - n'hesitez pas|(bilan|examen) (de sante|de prevention|bucco-dentaire)|m'?t dents
  - delibere|ils (vous )?(demandent|invitent|reclament)
  - (reputee?|consideree? comme) (acceptee?|accordee?)|accord tacite|non-opposition|maintenance|job dating
  - permanences?|horaires d'(ete|ouverture)|vous accueill(e|ent|era|eront) (uniquement|desormais|du|dans ses nouveaux)
  - participez|sondage|votre avis (nous|compte)|passez (au|a la)|pensez a vous inscrire|collecte (de|des)|don du sang|(guichet|accueil|agence|bureaux?) ... transferee?s?
# A period that applies only if something else happens.
general_rule:
  - (toute?|un|chaque|en cas de) (changement|modification|demenagement|perte|vol|sinistre|arret de travail|empechement|grossesse|naissance|reprise|deces|depart|vente|cession)|en cas d'(empechement|impossibilite|absence|arret|indisponibilite|accident|hospitalisation)
  - si vous (ne pouvez|demenagez|changez|reprenez|retrouvez|tombez|quittez|partez|vendez|cessez|constatez|etes malade)|si votre situation (change|evolue)|(lorsque|quand) vous|chaque (annee|changement|arret)
  - retractation|donnees (personnelles|sont conservees)|droits? d'acces|informatique et libertes|rgpd|conserv(ez|er) (ce|cet|cette)|operation non autorisee|date de debit
  - si (votre|la) (reclamation|recours) est rejetee?|en cas de rejet|rejet implicite|implicite de rejet|silence (garde|de l'|du )\w{0,15}|(absence de|sans) reponse ... vau(t|dra) (decision de )?rejet
  - vous (disposerez|aurez)|(pourrez|devrez) (alors|ensuite)|a l'issue d(e|u) (controle|l'entretien|la (visite|formation))|une fois (votre|le|la|que)
  - prevoyez un delai|vous recevrez ... (faudra|devrez)|considerer ... (rejetee?|refusee?)|reputee? rejetee?
  - reponse aux|(sont|est) detruite?s?
purpose:
  - pour|afin d(e|')
reduced_fine:
  - minoree?|minoration|diminu*|abattement|reduction de 20|(amende|montant|tarif) ... reduite?
instalment:
  - echeancier|mensualites?|plan d'apurement|(premiere?|lere?|lre|\d ?e|\d ?eme|deuxieme|seconde?|troisieme) (echeance|versement|acompte|paiement|reglement)
  - (echeance|versement) (n[°o] ?)?\d(?=\W{1,3}(le |au )?\d)|echeances|versements|delais de paiement|en (\d\d?|deux|trois|quatre|six|dix) fois|echelonn*|etalement
time_of_day:
  - (a |de |des |vers |pour |entre |a partir de )?(\d\d?|\w{3,8}(?= heures)) ?(h|heures?|:(?=\d)) ?(\d\d)?
date_label:
  - dates?( et (heure|horaire)s?)?|^\W{0,2}les?|quand|jour
amount:
  - (\d{1,3} )?\d{1,6}([.,]\d\d)? ?(€|euros?|eur)( le| au)?
day_prefix:
  - (?<!prevu )(?<!prevue )(?<!des )(?<!apres )(?<!lieu )(?<!entre )le|soit|(?<!\d )au
back_reference:
  - (?<!mois )(?<!jours )(avant|d'ici|pour|au plus tard a) (cette (date|echeance)|ce terme)|d'ici la
year:
  - 20\d\d
reader:
  - vous|(votre|vos)(?! (rue|quartier|immeuble|espace|agence|centre|caisse))
time_allowed:
  - vous disposez|vous avez (donc |encore )?(jusqu|un delai|\d{1,3}|\w{2,9} (jours|mois|semaines?))|beneficiez d'un delai|il vous reste
  - delai ... vous (est|sont|a ete) (\w{4,16} )?(accorde|imparti|laisse|consenti|donne|ouvert)s?|vous (laiss|accord|donn)(e|ons)
# The whole text before a date that names neither an agent nor an action.
bare_limit:
  - (quand \? )?(avant le|au plus tard( le)?|d'ici le|sous|dans les|dans (le|un) delai d(e|'))
  - (le |ce )?delai( [\w' ]{2,40})?|.{0,400}(date limite|date butoir|dernier delai).{0,70}
# The last day on which a document can be collected or a procedure is open.
last_day_prefix:
  - (a votre disposition|conservee?|tenue?s?|disponible|vous attend) ... (guichet|accueil|mairie|etude|agence|bureau)( ... | )jusqu'au
  - (inscriptions?|campagne|depots?|candidatures?|actualisation|declaration)( [^ ]{1,20}){0,12} (clos|closes?|clotur*|termin*|s'achev*|fin|fermera) le
validity_prefix:
  - (valables?|valides?|validite)( du ... au| jusqu'au)|(expir(e|ent|era|ant|ation)|arriv* a (echeance|expiration)|fin de validite|prend(ra)? fin|prennent fin)( le)?
no_debit:
  - (pas|sans|aucun) ... prelevement|prelevement ... rejete|rejet ... prelevement|(ou|,) (par )?prelevement|par (virement|cheque)
payout_schedule:
  - (est|sont|sera|seront) versee?s?|vous (verserons|percevrez|recevrez (\d|la somme))|calendrier des (paiements|versements)
late_prefix:
  - (apres|au-dela|posterieurement) (le|du|au)
  - (passe|a l'expiration d'|au-dela d') ?(le|un) delai d(e|')
# What a reader who acts late incurs.
loss:
  - rejete*|refuse*|irrecevables?|classe*|major*|penalites?|poursuites|caduc*|caduque|perd*|annule*|resilie*|detruit*|(pas|plus) (etre )?(pris|accepte|examine|traite|recevable)*
strict_prefix:
  - avant le|au plus tard le|sous
attendance:
  - presente?|presence|comparaitre|muni(e|r|ssez)?|apport(er|ez)|(salle|guichet|bureau|cabinet) (n[°o] ?)?\w?\d{1,3}
appeal_heading:
  - pas d'accord( avec cette decision)?|(voies?|delais?) de recours|contest(er|ez)( cette decision)?|contestations?
attendance_required:
  - votre (presence|participation) (y )?est|vous y (serez|etes)|vous (devez|devrez) (y assister|etre presente?|comparaitre)|merci d'etre presente?
consequence:
  - a defaut|faute de quoi|sans quoi|sans (reponse|retour)|passee? (ce delai|cette date)|sous peine
collective_event:
  - reunion|session|seance|atelier|journee|formation|visite|conference
personal_invitation:
  - convoqu*|convocation|rendez-vous|audience|(etes|serez) (inscrite?|attendue?|invitee?|conviee?)|vous (invit|convi|attend|inscri)*|presence|obligatoire|prescrite?s?|participation
later_limit:
  - ^[^€;(]{0,60}(avant le|au plus tard le)
