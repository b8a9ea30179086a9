# The labels of the reference that the sender asks the reader to quote.

# The number of this document.
document_label:
  - (numero|<number_sign>|reference|ref\.?) (de l'|d'|de )?avis( de (contravention|paiement))?
  - (numero|<number_sign>|reference|ref\.?) (de l'|d'|de la |de |du )?(facture|courrier|creance|acte|decision)
  - (avis|facture|creance|decision|arrete|contravention) <number_sign>
  - rg

# A label that is also used for personal numbers.
generic_label:
  - (nos |n/ ?)?(references?|refs?)( du dossier| dossier| a rappeler)?
  - (numero|<number_sign>) (de |du )?(dossier|demande)
  - dossier
  - affaire <number_sign>
