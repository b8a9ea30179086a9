# Terms that identify each SenderType when the letterhead is missing or is a private name.

tax_office:
  - impots?
  - numero fiscal
  - taxe (fonciere|d'habitation)
  - prelevement a la source
  - procedures fiscales
  - declaration de revenus
  - mise en recouvrement

caf:
  - allocataire
  - prime d'activite
  - rsa
  - aide (personnalisee )?au logement
  - apl
  - quotient familial
  - declaration trimestrielle
  - prestations familiales

health_insurance:
  - carte vitale
  - indemnites journalieres
  - medecin traitant
  - arret de travail
  - complementaire sante solidaire
  - feuilles? de soins
  - frais de sante
  - numero de securite sociale

prefecture:
  - (titre|carte) de sejour
  - recepisse
  - ceseda
  - sejour des etrangers
  - naturalisation
  - agdref
  - (numero|n°) etranger
  - territoire francais

ofii:
  - integration republicaine
  - formation (civique|linguistique)
  - vls-ts
  - conditions materielles d'accueil
  - direct(ion|eur|rice) territoriale?

urssaf:
  - cotisant
  - (auto|micro)-entrepreneur
  - chiffre d'affaires
  - cotisations (et contributions )?sociales
  - travailleur independant

france_travail:
  - demandeurs? d'emploi
  - retour a l'emploi
  - recherche d'emploi
  - actualisation
  - assurance chomage

fines_agency:
  - contravention
  - amende
  - infraction
  - exoneration
  - vitesse
  - minoree?
  - immatriculation
  - retrait de points?

town_hall:
  - municipale?
  - cantine
  - restauration scolaire
  - periscolaire
  - etat civil
  - listes? electorales?
  - urbanisme

bank:
  - compte (courant|de depot|cheques?)
  - decouvert
  - solde debiteur
  - convention de compte
  - monetaire et financier
  - livret a
  - tenue de compte
  - sans provision
  - votre pret
  - cloture de (votre )?compte

landlord:
  - loyers?
  - bail
  - locataires?
  - locatives?
  - depot de garantie
  - etat des lieux
  - quittances?
  - appartement
  - provisions? (sur|pour|de) charges
  - 6 juillet 1989

bailiff:
  - commandement
  - signification
  - l'etude
  - titre executoire
  - cout de l'acte
  - saisie-attribution
  - sommation

court:
  - audience
  - juge
  - rg
  - comparaitre
  - jugement
  - juridiction
  - memoire

other:
  - abonnement
  - consommation
  - kwh
  - sinistre
  - adherent
  - code des assurances
  - votre ligne
  - compteur
  - (numero|n°|reference) (de )?client
  - facture
