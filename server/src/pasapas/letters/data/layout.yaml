# A line that ends with a connector continues on the next line.
connector:
  - le|la|les|de|du|des|au|aux|a|en|et|ou|un|une|d'un|d'une|par|pour|sur|sous|dans|avant|apres|avec|sans
  - votre|vos|notre|nos|ce|cet|cette|que|qui|jusqu'au|plus|tard|soit|est|sera|vous|nous|devez
abbreviation:
  - \w|mm|mme|mr|me|dr|art|ref|tel|av|bd|cf|ex|al|env|janv?|fevr?|avr|juill?|sept?|oct|nov|dec|lun|mar|mer|jeu|ven|sam
salutation:
  - (madame|monsieur|mademoiselle|messieurs|bonjour|chere?s?)( [^ ,]{1,25}){0,4} ?(?=,)(?!, \d)
  - (madame|monsieur|madame monsieur|bonjour)\.?$
closing:
  - (veuillez|prions d|prie d)'(agreer|e? ?croire|e? ?recevoir|accepter)
  - (recevez|croyez),? (madame|monsieur)|cordialement|salutations|bien a vous|sincerement
  - (toute|avec) (notre|ma) consideration
table_value:
  - \d{1,6}[/.,]\d\d|\d{1,7} ?(€|euros?|eur)|\d\d? \w{3,9} 20\d\d
signature:
  - (pour )?(le |la |l'|votre )(maire|direct(eur|rice|ion)|prefete?|greffiere?|comptable|responsable|conseillere?|correspondante?|caisse|caf|inspect(eur|rice)|controleu(r|se)|agent|equipe|service|chef(fe)?|adjointe?|gestionnaire|technicien(ne)?)( (?!vous|est|a |sera)[^\d :]{1,20}){0,6}
dateline_start:
  - le|l'an|[\w' -]{2,30}, le
first_statement:
  - (?<!pour )(?<!rendez[-])(vous|nous|je) (?!contacter|ecrire|joindre|rencontrer|appeler)\w{2,14}|votre (\w{2,14} ){1,3}(est|a ete|sera)
