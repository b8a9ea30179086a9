# Which of a letter's time limits is its deadline.

# Without a letter date, the tense is the only sign that a date has passed.
past_event:
  - (ai|a|avez|avons|ont) (pas |bien |toujours pas )?(recu|regle|paye|depose|envoye|sollicite|manque|effectue|ecrit|demande)
  - pas (ete|presentee?)
  - impayee?s?
  - absente?
  - suite (a|de)
  - lors de

# In the sentence: the reader may act, but need not.
option:
  - si vous (le )?(souhaitez|desirez|preferez|ne pouvez|voulez)
  - en cas d'(empechement|indisponibilite)
  - en cas de difficultes?
  - (pouvez|possible de|pour) ... modifier
  - (pouvez|possible de|pour) ... changer
  - (pouvez|possible de|pour) ... reporter
  - (pouvez|possible de|pour) ... deplacer
  - (pouvez|possible de|pour) ... annuler
  - (pouvez|pourrez) (egalement|aussi|des a present|desormais)
  - possibilite de
  - en cas d'impossibilite
  - pouvez (demander|solliciter)
  - (date|horaire|creneau) ne (vous )?convient pas
  - si vous etes (absente?|indisponible|empechee?)
  - pour (demander|obtenir|solliciter) (un delai|un echeancier|une remise|un report)

# Introduces a notice that the sender adds to all its letters.
insert_heading:
  - bon a savoir
  - a noter
  - info(rmation)?s? pratiques?
  - info<colon>
  - actualites?
  - nouveau(te)?(?= ?[:!])
  - astuce
  - en bref
  - agenda
  - pour information
  - pensez (aussi|egalement)
  - pensez-y

# Signs that a sentence outside the body still belongs to the letter's own request.
own_request:
  - a defaut
  - faute (de|d')
  - sans (reponse|retour)
  - passee? (ce|cette)
  - sous peine
  - coupon
  - talon
  - a (nous )?(retourner|renvoyer)
  - date limite
  - ci-jointe?
  - convoquee?
  - convocation
  - audience
  - votre (rendez-vous|dossier|demande)
  - pieces
  - justificatifs?
  - vous devez
  - imperativement
  - imperati(f|ve)
  - cloture de l'instruction

# Before a colon: a title that belongs to the letter's own request.
own_title:
  - objet
  - importante?
  - attention
  - urgent
  - rappel
  - relance
  - madame
  - monsieur
  - action
  - demarches?
  - etapes?
  - faire
  - delai
  - documents?
  - vous
  - votre
  - vos
  - nous
  - est
  - sont
  - p\.?-s
  - n\.?-b
  - etai(t|ent)
  - (a|ont) ete
  - manqu*
  - rest(e|ent)
  - (pieces?|dossier)

# A marker of a time limit, followed by what should be a date.
date_marker:
  - (avant le|au plus tard le|d'ici le)(?= <date_like>)
  - date limite( de <word>)?( ?:)?(?= <date_like>)

# Refers to a period that is stated elsewhere, or not at all.
period_reference:
  - dans ce (meme )?delai
  - dans les? delais? (imparti|indique|prevu|prescrit|fixe|requis|legal|legaux|reglementaire)s?

# In the sentence: the reader is asked for a sum, unlike in the standard labels of an invoice.
personal_payment:
  - (vous|veuillez|merci) ... <pay_verb> ... <amount>
