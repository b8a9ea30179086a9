request:
  - (r?envoy|retourn|adress|communiqu|depos|apport|present|televers)(er|ez)|transmett(re|ez)|fourni(r|ssez)|produi(re|sez)|joi(ndre|gnez)|remettre|parvenir
  - muni(e|r|ssez)?|manqu(e|ent|ante?s?)|besoin|(pieces|documents|justificatifs) (suivante?s|demandee?s|attendue?s|necessaires)|pas recu|attendons
list_introduction:
  - (suivante?s?|manquante?s?|fournir|apporter|transmettre|de) ?(?=:)
# The document is the subject of the letter.
subject_prefix:
  - (demande|renouvellement|delivrance|retrait|retirer|echange|validation|valider|remise|refus|expiration|obtenir|recevoir|resiliation|titre|article \d{1,3}) (de |du |d')?(votre|la|le|un|une)?
  - demande|renouvellement de|demande d
not_a_request:
  - ci-joint|trouverez|inutile|jamais|en cas de changement|vous (adresser|transmettre|envoyer)
