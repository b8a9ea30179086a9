# How to read the top of a letter for its sender.

# Ends the letterhead. The offices named after it are not the sender.
subject_label:
  - objet
  - a la (demande|requete) de
  - creancier
  - affaire

# Before an office's name: it is part of an address, or another party.
not_a_sender_prefix:
  - metro
  - arret
  - station
  - pres (le|la)
  - copie a?
  - votre
  - <street_type> (de la|de l|du|des|de)
  - (par|pour|avec) (la|le|l')

# A letter from the tax administration is about a fine.
fine_collection:
  - amendes? forfaitaires?
  - tresorerie ... amendes
  - controle automatise
  - post-stationnement
  - amendes et condamnations
  - avis de contravention

# The sender is a private company.
company_form:
  - sas
  - sasu
  - sarl
  - eurl
  - s\.a
  - societe
  - groupe
  - service clients?
  - service clientele
