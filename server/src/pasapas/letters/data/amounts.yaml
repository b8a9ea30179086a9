# Advertising, legal notices and examples.
unrelated_notice:
  - capital( social)? (de|:)|profitez|parrain*|offerte?s?|offre (valable|speciale|de bienvenue)|gagne(z|r)|decouvrez|le saviez-vous|par exemple
  - emprisonnement|fausses? declarations?|punie?s?|passible|escro*|frauduleu*|arnaques?|millions?|milliards?
  - garantie? (financiere|des depots)|depots sont garantis
# Thresholds, ceilings and the figures that a calculation starts from.
excluded_prefix:
  - (superieure?|inferieure?|egale?|limitee?|plafonnee?)s? a|(au-dela|au-dessus|en dessous|a partir|moins|plus|dans la limite|maximum|minimum) de|jusqu'a|des que
  - (exced|depass|atteind)\w{1,5}( pas)?|(plafond|seuil)s?( [^ ]{1,15}){0,8}|capital( social)?
  - (revenus?|ressources|salaires?|chiffre d'affaires|base|assiette|valeur locative)( (?!solidarite)[^ ,]{1,15}){0,2} (reference|imposables?|declaree?s?|retenue?s?|brute?s?|global|nets?)( [^ ]{1,15}){0,3}
  - (solde bancaire )?insaisissable( [^ ]{1,15}){0,4}|caractere alimentaire( [^ ]{1,15}){0,6}
excluded_suffix:
  - (ttc ?)?(/ ?|par |la |l')(min|mn|minute|appel|sms|kwh|m2|m3|jour de retard)|de capital|maximum|d'amende
payment_slip:
  - a (payer|regler)|total|(montant|somme|solde|reste|restant) due?|^\W{0,3}montant
generic_label:
  - montant|somme|total|solde|s'eleve|s'elevent|soit
  - vous|votre|vos
refund_suffix:
  - ([^ €]{1,15} ){0,8}(vous (sera|seront|a ete|est|sont) (\w{4,14} )?(rembourse|restitue|verse|vire|reverse|recredite|credite|du|accorde|attribue|rendu)e?s?|en votre faveur)
