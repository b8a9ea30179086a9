tax:
  - impots?|taxe (fonciere|d'habitation)
fine:
  - amende( forfaitaire)?|post-stationnement
reduced_fine:
  - minoree?|diminuee?
increased_fine:
  - majoree?
overpayment:
  - trop-(percu|verse)|indus?
benefit:
  - allocations?|aide|apl|rsa|prime d'activite|indemnites? journalieres?|pension|bourse
contribution:
  - cotisations?
rent:
  - loyers?|charges locatives
deposit:
  - depot de garantie|consignation
fee:
  - frais|timbres?|cout de l'acte|commission d'intervention
penalty:
  - majorations?|penalites?|interets de retard
instalment:
  - mensualites?|(echeances|versements|prelevements|retenues?|fois)( mensuel\w{0,3})?( d'un montant)? de(?= $)|retiendrons
  - (premiere?|lere?|lre|\d ?e|\d ?eme|deuxieme|troisieme|derniere?|chaque) (echeance|versement|prelevement)|(echeance|versement) (n[°o] ?)?\d(?![/.])
