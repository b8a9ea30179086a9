document_label:
  - (numero|n[°o]|reference|ref\.?) (de l'|d'|de la |de |du )?(avis( de (contravention|paiement))?|facture|courrier|creance|acte|decision)
  - (avis|facture|creance|decision|arrete|contravention) n[°o]|rg
generic_label:
  - (nos |n/ ?)?(references?|refs?)( du dossier| dossier| a rappeler)?|(numero|n[°o]) (de |du )?(dossier|demande)|dossier|affaire n[°o]
