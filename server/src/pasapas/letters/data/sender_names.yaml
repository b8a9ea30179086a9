# Names by which each SenderType appears in a letterhead or a signature.

tax_office:
  - finances publiques
  - dgfip
  - ddfip
  - drfip
  - services? des impots
  - centre des impots
  - impots\.gouv
  - tresor public
  - sip
  - sie
  - tresorerie
  - comptable public
  - ministere de l'economie
  - ministere des finances
  - ministere du budget
  - ministere de l'action et des comptes

caf:
  - caf
  - caisse d'allocations?
  - allocations familiales
  - cnaf

health_insurance:
  - assurance-maladie
  - cpam
  - caisse primaire
  - ameli
  - cgss
  - medecin-conseil

prefecture:
  - (sous-)?prefecture
  - (sous-)?prefete?
  - etrangers en france
  - ants
  - france titres
  - agence nationale des titres
  - cert
  - bureau (du sejour|des etrangers)

ofii:
  - ofii
  - office francais de l'immigration

urssaf:
  - urssaf
  - union de recouvrement
  - pajemploi
  - cesu

france_travail:
  - france-travail
  - pole-emploi

fines_agency:
  - antai
  - traitement automatise des infractions
  - avis de contravention
  - amendes? forfaitaires?
  - officier du ministere public
  - amendes\.gouv
  - centre (national de traitement|d'encaissement des amendes|automatise)
  - controle automatise
  - post-stationnement
  - tresorerie ... amendes

town_hall:
  - mairie
  - <not_after de>ville d(e|'|u) ?<word>
  - commune d(e|'|u) ?<word>
  - hotel de ville
  - (le|la|au) maire
  - ccas
  - centre communal

bank:
  - credit (agricole|mutuel|lyonnais|cooperatif|du nord|industriel|municipal|maritime|regional|populaire)
  - ^credit <word>
  - caisse d'epargne
  - societe generale
  - bnp
  - lcl
  - cic
  - hsbc
  - boursorama
  - revolut
  - etablissement de credit
  - (agence|societe|groupe|etablissement|compagnie|union) bancaire
  - caisse (regionale )?de credit
  - <word>?bank
  - <stem>banque
  - banque
  - caisse (mutuelle|federale)

landlord:
  - habitat
  - hlm
  - oph
  - opac
  - immobilier(e|es|s)?
  - immo
  - gestion locative
  - gerance
  - sci
  - (le|votre|la) (bailleur|bailleresse|proprietaire)
  - bailleur social
  - foncia
  - nexity
  - citya
  - orpi
  - adoma
  - administrat(eur|ion) de biens
  - residences? (etudiante|universitaire|sociale)s?
  - syndic
  - logis
  - service (location|locataires?)
  - <stem>immo
  - vos (bailleurs|proprietaires)

bailiff:
  - (commissaires?|huissiers?) de justice
  - huissiers?

court:
  - tribunal
  - cour (d'appel|administrative|nationale|de cassation)
  - conseil de prud'hommes
  - greffe
  - greffier(e)?
  - conseil d'etat
  - ministere de la justice
  - procureur

other:
  - mutuelle
  - assurances
  - assureur
  - energies?
  - electricite
  - edf
  - engie
  - telecom
  - mobile<not_before :>
  - fibre
  - eaux
  - universite
  - crous
  - lycee
  - college
  - association
  - hopital
  - hospitalier
  - clinique
  - conseil (departemental|regional)
  - mdph
  - carsat
  - retraite
  - ressources humaines
  - (societe|cabinet|agence) de recouvrement
  - avocate?s?
  - notaires?
  - ofpra
  - sncf
  - ratp
  - rectorat
