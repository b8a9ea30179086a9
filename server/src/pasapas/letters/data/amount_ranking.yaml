# Signs that an amount is, or is not, the letter's main one.

# In the label: what remains to be paid or received.
balance:
  - (net|total|montant|somme)( ttc)? a (payer|regler|percevoir)
  - (net|total|montant|somme) a (vous )?(rembourser|restituer|verser)
  - (net|total|montant|somme)( ttc)? due?(?! \w{3})
  - solde
  - reste
  - restante?
  - redevable
  - dette
  - en votre faveur
  - difference
  - complement
  - a votre charge
  - vous (nous )?devez<end>
  - vous devons
  - degrevement
  - due? est (egal a|de)
  - restez (devoir|redevable)
  - net (paye|verse)
  - (montant|total|somme) remboursee?

# In the label: the sum of other amounts.
total:
  - (?<!sous.)totale?
  - totalite
  - globale?
  - au total
  - ttc
  - l'ensemble
  - cumul*
  - cela fait
  - ce qui (porte|fait|represente)

# In the label: a weak sign of a main amount.
sum:
  - somme
  - montant
  - s'elev(e|ent)
  - s'etabli(t|ssent)
  - devez
  - trop-percu
  - indu
  - soit

# In the label: the figure that replaces an earlier one.
current:
  - nouve(au|lle)
  - desormais
  - revise
  - portee? a
  - ^ a<end>
  - rappel
  - ramenee?

# In the label: one part of a total.
component:
  - y compris
  - outre
  - bruts?
  - sous-total
  - ht
  - tva
  - principal
  - majoration de
  - frais de (rejet|relance)
  - journali(er|ere)
  - <number> <word> (a|x)<end>
  - unitaire
  - dont<not_before le (montant|total|solde)|vous>
  - horaire
  - (par|du) (jour|repas)

# In the label: an earlier or later figure, given for comparison.
former:
  - deja
  - initiale?(ment)?
  - (an|annee|mois|trimestre) (derniere?|passee?)(?! ?,)
  - precedente?
  - au lieu de
  - contre
  - actuel(le)?
  - auparavant
  - etait
  - etant
  - prochaine?
  - pour memoire
  - contestez
  - solde (de votre|du) compte au
  - solde (anterieur|precedent)
  - pass* de<end>
  - pour rappel
  - pour un loyer
  - sur la base
  - ancien(ne)?<not_before titre|carte|adresse|logement|employeur>

# After the amount: it recurs.
rate_suffix:
  - (par|/|chaque) ?(mois|jour)
  - mensuels?
  - chacune?

# In the label: an amount in a fine notice that is not a rate on offer.
not_a_fine_rate:
  - initiale?
  - initialement
  - deja
  - frais
  - consign*
  - acompte
  - recu
  - verse
  - n'(avez|a|ayant) pas
  - non-paiement
  - impayee?
  - majoration
  - (reduction|abattement|diminution|remise) de<end>
  - plus (beneficier|payer|droit)

# After the amount: a rate of a fine that has lapsed.
unpaid_suffix:
  - (<word> ){0,4}n'(a|ayant) pas
  - (<word> ){0,4}n'est plus
  - (<word> ){0,4}ne s'applique plus
  - (<word> ){0,4}impayee?
  - (<word> ){0,4}non (payee?|reglee?)

# In the sentence: a fine has a reduced rate.
reduction:
  - minoree?
  - diminu*
  - abattement
  - reduction
  - reduite?
  - ramenee?

# Before the amount: an earlier amount is being itemised.
breakdown:
  - <currency>,? ?(dont|correspondant|comprenant|composee?|se decompos*)
  - <currency>,? ?ainsi (reparti|detaill|compos)*
  # A bracket that is still open.
  - <currency>,? ?\((?![^)]{0,200}\))\w{0,20}
  - <currency> ?:(?!.{0,300}(solde|reste|total))\W?\w{0,20}

# After the amount: it is what remains to be paid.
remainder_suffix:
  - restante?s?
  - (reste|restent) (due?s?|a votre charge|a payer|a regler)

# After the amount: it is the sum of other amounts.
total_suffix:
  - (au total|en tout)
