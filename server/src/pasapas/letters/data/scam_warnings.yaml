# The wording of genuine warnings, which name the signs of a scam without being one.

# A sentence that warns about a scam, or rules the practice out.
warning:
  - jamais
  - fraud*
  - arnaques?
  - escro*
  - hameconnage
  - phishing
  - mefiez*
  - vigilan*
  - faux
  - fausses?
  - usurp*
  - imit(e|ent|ant)
  - se (faire|faisant|font) passer
  - malveillant*
  - trompeu*
  - suspects?
  - aucuns? frais
  - sans frais
  - ni frais
  - attention aux?
  - ignorez
  - n'appelez
  - pas acceptee?s?
  - en aucun cas ... (demand|reclam)*
  - (demand|reclam)* en aucun cas
  - ils (vous )?(invitent|demandent|reclament|renvoient|proposent)
  - circulent
  - ne provien(t|nent) pas
  - (un|des|ces|ce|par) (sms|courriels?|e?-mails?|appels?|messages?) (<word> ){0,2}vous (demand|invit|reclam|propos|annonc|inform)*
  - (on|il|quelqu'un) vous (demande|invite|reclame|propose)
  - si vous recevez
  - supprimez
  - (demarche|service|procedure)s? (est|sont) (<long_word> )?gratuite?s?
  - seule?s? (le |les |l')?(sites?|adresses?)
  - (sites|adresses) (comme|tel(le)?s que|du type)
  - ne (les? |la |leur |lui )?(communiquez|donnez|transmettez|payez)
  - ne (les? |la |leur |lui )?(repondez|cliquez|rappelez)
  - ne (vous |les? |la )?demand*
  - <not_after vous>(ne |n')\w<stem>ez (pas|aucune?|rien)
  - (des|ces|certaine?s|nombreu*|aucune?) (<word> )?(societes?|organismes prives|entreprises privees)
  - (des|ces|certaine?s|nombreu*|aucune?) (<word> )?(officines|intermediaires?|demarcheurs)
  - (des|ces|certaine?s|nombreu*|aucune?) (<word> )?(offres|sites|courriers|sollicitations)

# Makes the sentences that follow part of a warning.
warning_heading:
  - arnaques?
  - escro*
  - hameconnage
  - phishing
  - mefiez*
  - (sms|courriels?|messages|sites?|courriers|mails) frauduleux
  - faux (sites?|sms|courriers?|courriels?|conseillers?)
  - circulent
  - (soyez|restez) (vigilant|prudent)*
  - alerte (fraude|securite)
  - attention aux
