# Sets of words that any phrase can include as <name>. cues.py describes the phrase syntax.

# Words that make a payment an overpayment.
wrongly:
  - a tort
  - en trop
  - indument
  - par erreur
  - deux fois

# Nouns for a movement of money.
transfer:
  - paiement
  - reglement
  - versement
  - virement
  - remboursement

# Figures from which a tax or a benefit is calculated.
income:
  - revenus?<not_before de solidarite>
  - ressources
  - salaires?
  - chiffre d'affaires
  - base de (calcul|remboursement)
  - assiette
  - valeur locative
  - recettes
  - remunerations?

# Anyone with time limits of their own, other than the reader.
third_party:
  - administration
  - service
  - commission
  - caisse
  - prefet
  - prefecture
  - mediateur
  - bailleur
  - proprietaire
  - banque
  - tribunal
  - employeur
  - defendeur
  - (entreprise|prestataire|syndic|technicien|expert)
  - (assureur|organisme|medecin|creancier|partie adverse)

# Words that make an awaited reply the sender's, not the reader's.
from_sender:
  - de (notre|nos|l'|la |sa )
  - du

# The first ordinals, in words and in digits.
ordinal:
  - premiere?
  - (lere?|lre)
  - \d ?(e|eme)
  - deuxieme
  - seconde?
  - troisieme

# What a letter calls itself.
document_type:
  - avis
  - facture
  - notification
  - courrier
  - lettre
  - edition
  - relance
  - releve
  - decompte
  - attestation
  - convocation
  - appel
  - decision
  - arrete
  - ordonnance
  - acte
  - mise en demeure
  - commandement
  - quittance
  - rappel
  - message
  - avis des sommes a payer

# Bodies from which a private company's small print distances itself.
official_body:
  - administrations?
  - etat
  - publi(c|que)s?
  - officiel*
  - insee
  - inpi
  - greffes?
  - urssaf
  - rcs
  - prefectures?
  - caf
  - assurance maladie
  - gouvernement*

# Who signs a letter.
job_title:
  - maire
  - direct(eur|rice|ion)
  - prefete?
  - greffiere?
  - comptable
  - responsable
  - conseillere?
  - correspondante?
  - caisse
  - caf
  - inspect(eur|rice)
  - controleu(r|se)
  - agent
  - equipe
  - service
  - chef(fe)?
  - adjointe?
  - gestionnaire
  - technicien(ne)?

# Up to nine tokens that introduce no other subject or date.
same_clause:
  - (<not_before remplac|et |mais |qui |car |le \d|du |au |celui|celle><token> ){0,9}

# Where a document waits to be collected.
pickup_point:
  - guichet
  - accueil
  - mairie
  - etude
  - agence
  - bureau
  - prefecture

# An entry in a directory.
listing:
  - inscription
  - inscrire
  - enregistrement
  - referencement
  - publication
  - insertion
  - parution
  - figurer

# What starts the name of a street.
street_type:
  - (rue|avenue|av|boulevard|bd)
  - (quai|cours|allee|impasse)
  - (place|square|esplanade|parvis)

# The country codes that start a foreign IBAN.
foreign_country:
  - (ad|at|be|bg|ch|cy|cz|de|ee|es|gb|hu)
  - (ie|it|lt|lu|lv|mt|nl|pl|pt|ro|sk)
