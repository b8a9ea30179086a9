# What an amount is for, by AmountKind. The last cue in its label decides.

tax:
  - impots?
  - taxe (fonciere|d'habitation)

fine:
  - amende( forfaitaire)?
  - post-stationnement

reduced_fine:
  - minoree?
  - diminuee?

increased_fine:
  - majoree?

overpayment:
  - trop-(percu|verse)
  - indus?

benefit:
  - allocations?
  - aide
  - apl
  - rsa
  - prime d'activite
  - indemnites? journalieres?
  - pension
  - bourse

contribution:
  - cotisations?

rent:
  - loyers?
  - charges locatives

deposit:
  - depot de garantie
  - consignation

fee:
  - frais
  - timbres?
  - cout de l'acte
  - commission d'intervention
  - deplacement

penalty:
  - majorations?
  - penalites?
  - interets de retard

instalment:
  - mensualites?
  - (echeances|versements|prelevements|retenues?|fois)( mensuel*)?( d'un montant)? de<end>
  - retiendrons
  - (echeance|versement) (<number_sign> ?)?\d<not_before [/.]>
  - (<ordinal>|derniere?|chaque) (echeance|versement|prelevement)
