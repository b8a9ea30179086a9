# Words that make the date a time limit, whoever must act.
limit_prefix:
  - avant( le| la date du| l'echeance du| ce)?|au plus tard( le| pour le| a la date du| au)?|d'ici( le| au)?
  - (dates? )?limites?( (de|d'|du|pour) ?[\w' ]{3,45})?( est)?( fixee| reportee)?( le| au| du)?|date butoir( ... (le|au))?
  - dernier (delai|jour)( [\w' ]{3,35})?|delai( de \w{4,14}| imparti)?|delai ... (expir*|jusqu'|fixe|fin|acheve|termine|reporte) ?(le|au)
  - (avez|laissons|laisse|accordons)( donc| encore)? jusqu'au|passee? (le|la date du)
  - (inscriptions?|campagne|depots?|candidatures?|actualisation) ... (clos|closes?|clotur*|termin*|s'achev*|fin) le|cloture( des? \w{4,14})?( le)?
limit_suffix:
  - au plus tard|dernier delai|(delai|terme) de rigueur|date limite(?! d)
# Words that make the date a time limit only in a sentence that asks the reader to act.
end_prefix:
  - jusqu'au|entre le ... et( le)?|du \w{1,8}( ... | )au|(\w{3,12}(er|ir|re|ez)|attendons|attendue?s?|souhaitee?)(?<!votre)(?<!notre)( (?!rendez|convo|fixe|prevu|programme)[^ ]{1,15}){0,8} pour le
  - (a defaut|faute|sans|en l'absence) ... (au|le|a la date du)
due_prefix:
  - echeance( de paiement)?( est)?( fixee)?( le| du| au)?|exigibles?( le| au)?|exigibilite|(payer|regler|payables?|due?s?) (le|au|pour le)|date de (paiement|reglement)
start_prefix:
  - du|a (compter|partir) du
not_appointment_prefix:
  - a (compter|partir) du|jusqu'au|des le|apres le
excluded_prefix:
  - (loi|decret|arrete|ordonnance|circulaire|jugement|courrier|lettre|demande|decision|avis|facture)( n[°o] ?\S{1,15})? (en date )?du
  - nee? le|naissance|depuis le|(mise?s?|mises) en recouvrement( le| du| au)?|effet( le| au| du)?|en vigueur( le| au)?
  - initialement( \w{4,10})?( le| au| pour le)?|au lieu du|(celui|celle) (du|prevue? le)|remplace ... du|annul(er|ons|ation) ... du|ancienne date
  - (apres|au-dela) (le|du)|periode du( ... au)?|(a|ont|avez) ete ... le|infraction( le| du)?|constatee le
excluded_suffix:
  - ((a|de) \d\d? ?(h|heures?) ?(\d\d)?,? )?(est|a ete|etant|doit etre|a du etre) (annule|reporte|deplace|decale|avance|remplace|supprime)e?
  - ((a|de) \d\d? ?(h|heures?) ?(\d\d)?,? )?(ne pourra|ne peut|n'aura)
past_request:
  - (deviez|devai(t|ent)|etai(t|ent)|etiez|aviez|avions|avai(s|t)|invitais|demandais|auriez du|aurait du|demandions|invitions|invitait|demandait|disposiez)( [^ ,;]{1,20}){0,16}
  - (bien recu|inutile de|ne (vous )?\w{2,12}ez pas (?!recu|\w{2,12}e )|ne pas (vous|nous)|ne (pourrez|pouvez|sera|seront|pourra) pas)( [^ ;]{1,20}){0,10} avant le
# Advertising, opening hours and optional services.
unrelated_notice:
  - ferme(e|s|es)? (au public|le|du|exceptionnellement)|fermeture (exceptionnelle|annuelle|estivale)|exceptionnellement ferme*|demenage(nt|ra)
  - offre (valable|reservee|soumise|speciale|de bienvenue)|profitez|promotion*|parrain*|jeu-concours|tirage au sort|gagne(z|r)|offerte?s?
  - (enquete|questionnaire) de satisfaction|donnez votre avis|portes ouvertes|(forum|salon) (de l'|des |du )\w{3,14}|webinaire|le saviez-vous|newsletter|fete|decouvrez|reunion publique|ouverte?s? a tous|entree libre|facultati(f|ve)|si vous le souhaitez
  - (adher|opt)(er|ez) ... (prelevement|mensualisation)|(adhesion|passer|passez) (au|a la) (prelevement|mensualisation)|vous mensualiser|moduler
  - (vaccination|depistage) ... (gratuite?|grippe)|campagne de (vaccination|depistage)|faites-vous vacciner|service de correction|corriger votre declaration
  - approvisionn* ... (prelevement|cette date)
# A period that applies only if something else happens.
general_rule:
  - (tout|en cas de) (changement|demenagement|perte|vol|sinistre|arret de travail|empechement)|en cas d'(empechement|absence|arret|indisponibilite)
  - si vous (ne pouvez|demenagez|changez)|retractation|donnees (personnelles|sont conservees)|conserv(ez|er) (ce|cet|cette)
  - si (votre|la) (reclamation|recours) est rejetee?|en cas de rejet
optional:
  - si vous (le )?(souhaitez|desirez|preferez|ne pouvez)|en cas d'(empechement|indisponibilite)|(pouvez|possible de) ... (modifier|changer|reporter)
purpose_follows:
  - vous (disposez|avez|beneficiez)( [\w']{1,12}){0,5}|vous (est|sont) (accorde|imparti|laisse)s?( \w{1,12}){0,3}
purpose:
  - pour|afin d(e|')
reduced_fine:
  - minoree?|minoration|diminu*|abattement|reduction de 20|(amende|montant|tarif) ... reduite?
instalment:
  - echeancier|mensualites?|plan d'apurement|(premiere?|lere?|lre|\d ?e|\d ?eme|deuxieme|seconde?|troisieme) (echeance|versement|acompte|paiement|reglement)
  - (echeance|versement) (n[°o] ?)?\d(?=\W{1,3}(le |au )?\d)|echeances|versements|delais de paiement|en (\d\d?|deux|trois|quatre|six|dix) fois|echelonn*|etalement
time_of_day:
  - (a |de |des |entre |a partir de )?(\d\d?|\w{3,8}(?= heures)) ?(h|heures?|:(?=\d)) ?(\d\d)?
date_label:
  - dates?( et (heure|horaire)s?)?|^\W{0,2}les?|quand|jour
amount:
  - (\d{1,3} )?\d{1,6}([.,]\d\d)? ?(€|euros?|eur)( le| au)?
obligation:
  - devez|devrez|doi(t|vent)|devr(a|ont)|devant|faudra|merci de|veuillez|voudrez bien|pri(e|ons) de|invit(e|ee|ons) a|demand(e|ons) de|engagee? a
  - a (payer|regler|verser|retourner|renvoyer|rendre|effectuer)|attendue?s?|(?!avez|pouvez|pourrez|serez|aurez|\w{0,3}cevr?ez|beneficie|disposez|souhaitez)\w{3,14}ez
day_prefix:
  - (?<!prevu )(?<!prevue )(?<!des )(?<!apres )(?<!lieu )le|soit|fixee? au
back_reference:
  - (avant|d'ici|pour|au plus tard a) (a )?(cette (date|echeance)|ce terme)|d'ici la
year:
  - 20\d\d
reader:
  - vous|votre|vos|\w{3,14}ez|merci|^\W{0,3}((le|ce) )?delai
