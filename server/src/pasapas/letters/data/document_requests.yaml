# Whether a document that a letter names is being asked for.

# The letter asks for something.
request:
  - r?envoy(er|ez)
  - retourn(er|ez)
  - adress(er|ez)
  - communiqu(er|ez)
  - depos(er|ez)
  - apport(er|ez)
  - present(er|ez)
  - televers(er|ez)
  - transmett(re|ez)
  - fourni(r|ssez)
  - produi(re|sez)
  - joi(ndre|gnez)
  - remettre
  - parvenir
  - muni(e|r|ssez)?
  - manqu(e|ent|ante?s?)
  - besoin
  - (pieces|documents|justificatifs) suivante?s
  - (pieces|documents|justificatifs) demandee?s
  - (pieces|documents|justificatifs) attendue?s
  - (pieces|documents|justificatifs) necessaires
  - pas recu
  - attendons

# Ends the sentence above a list of documents.
list_introduction:
  - (suivante?s?|manquante?s?)<colon>
  - (fournir|apporter|transmettre|de)<colon>

# Before the document: it is the subject of the letter.
subject_prefix:
  - demande
  - renouvellement de
  - demande d
  - (demande|renouvellement|delivrance|echange|validation) (de |du |d')?(votre|la|le|une?)?
  - (retrait|remise|refus|expiration|resiliation) (de |du |d')?(votre|la|le|une?)?
  - (retirer|valider|obtenir|recevoir) (votre|la|le|une?)?
  - (titre|article <number>) (de |du |d')?(votre|la|le|une?)?

# Before the document: it is enclosed, or is not needed.
not_a_request:
  - ci-joint
  - trouverez
  - inutile
  - jamais
  - en cas de changement
  - vous (adresser|transmettre|envoyer)
