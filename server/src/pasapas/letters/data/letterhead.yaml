subject_label:
  - objet|a la (demande|requete) de|creancier|affaire
not_a_sender_prefix:
  - (rue|place|avenue|boulevard|bd|av|quai|cours|allee|square|impasse|esplanade|parvis) (de la|de l|du|des|de)
  - metro|arret|station|pres (le|la)|copie a?|votre
fine_collection:
  - amendes? forfaitaires?|tresorerie ... amendes|controle automatise|post-stationnement|amendes et condamnations|avis de contravention
company_form:
  - sas|sasu|sarl|eurl|s\.a|societe|groupe|service clients?|service clientele
