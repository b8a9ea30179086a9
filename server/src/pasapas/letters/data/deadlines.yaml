# Without a letter date, the tense is the only sign that a date has passed.
past_event:
  - (ai|a|avez|avons|ont) (pas |bien |toujours pas )?(recu|regle|paye|depose|envoye|sollicite|manque|effectue|ecrit|demande)
  - pas (ete|presentee?)|impayee?s?|absente?|suite (a|de)|lors de
option:
  - si vous (le )?(souhaitez|desirez|preferez|ne pouvez|voulez)|en cas d'(empechement|indisponibilite)|en cas de difficultes?
  - (pouvez|possible de|pour) ... (modifier|changer|reporter|deplacer|annuler)|(pouvez|pourrez) (egalement|aussi|des a present|desormais)|possibilite de
  - en cas d'impossibilite|pouvez (demander|solliciter)
insert_heading:
  - bon a savoir|a noter|info(rmation)?s? pratiques?|info(?= ?:)|actualites?|nouveau(te)?(?= ?[:!])|astuce|en bref|agenda|pour information|pensez (aussi|egalement)|pensez-y
# Signs that a sentence outside the body still belongs to the letter's own request.
own_request:
  - a defaut|faute d(e|')|sans (reponse|retour)|passee? (ce|cette)|sous peine|coupon|talon|a (nous )?(retourner|renvoyer)|date limite|ci-jointe?
  - convoquee?|convocation|audience|votre (rendez-vous|dossier|demande)|pieces|justificatifs?|vous devez|imperativement
own_title:
  - objet|importante?|attention|urgent|rappel|relance|madame|monsieur|action|demarches?|etapes?|faire|delai|documents?|vous|votre|vos|nous|est|sont|p\.?-s|n\.?-b
