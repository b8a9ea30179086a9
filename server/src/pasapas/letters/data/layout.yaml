# The parts of a letter, and where its sentences end.

# A line that ends with a connector continues on the next line.
connector:
  - le
  - la
  - les
  - de
  - du
  - des
  - au
  - aux
  - a
  - en
  - et
  - ou
  - un
  - une
  - d'un
  - d'une
  - par
  - pour
  - sur
  - sous
  - dans
  - avant
  - apres
  - avec
  - sans
  - votre
  - vos
  - notre
  - nos
  - ce
  - cet
  - cette
  - que
  - qui
  - jusqu'au
  - plus
  - tard
  - soit
  - est
  - sera
  - vous
  - nous
  - devez

# A full stop after one of these does not end the sentence.
abbreviation:
  - \w
  - mm
  - mme
  - mr
  - me
  - dr
  - art
  - ref
  - tel
  - av
  - bd
  - cf
  - ex
  - al
  - env
  - janv?
  - fevr?
  - avr
  - juill?
  - sept?
  - oct
  - nov
  - dec
  - lun
  - mar
  - mer
  - jeu
  - ven
  - sam

# The line that starts the body.
salutation:
  - (madame|monsieur|mademoiselle|messieurs|bonjour|chere?s?)( <clause_token>){0,4} ?(?=,)<not_before , \d>
  - (madame|monsieur|madame monsieur|bonjour)\.?$

# The formula that ends the body.
closing:
  - (veuillez|prions d|prie d)'(agreer|e? ?croire|e? ?recevoir|accepter)
  - (recevez|croyez),? (madame|monsieur)
  - cordialement
  - salutations
  - bien a vous
  - sincerement
  - (toute|avec) (notre|ma) consideration

# A cell that holds a value, so its row is no heading.
table_value:
  - <number>[/.,]\d\d
  - <number> ?<currency>
  - \d\d? \w{3,9} 20\d\d

# A whole line that ends a body without a closing formula.
signature:
  - (pour )?(le |la |l'|votre )<job_title>( <not_before vous|est|a |sera><name_token>){0,6}

# The start of a dateline in a letter that is printed in capitals.
dateline_start:
  - le
  - l'an
  - <words>, le

# The start of a body without a salutation.
first_statement:
  - votre (<word> ){1,3}(est|a ete|sera)
  - <not_after pour|rendez->(vous|nous|je) <not_before contacter|ecrire|joindre|rencontrer|appeler><stem>
  - vous n'(avez|etes)

# A date as tables print it.
table_date:
  - \d\d[/.]\d\d[/.](20)?\d\d

# The heading of a column of dates.
date_heading:
  - date limite( de <word>)?
  - date (de la |de l'|de |du |d')(mise en recouvrement|<word>)
  - date
  - mise? en recouvrement
  - ouverture
  - exigibilite
  - echeance<not_before date|montant>
  - a (payer|regler) (avant|au plus tard) le

# Before a date, in its row: the date has its own label, so no column heading applies.
inline_label:
  - (le|du|au)
  - <word><colon>
  - date

# A row with one of these is prose, a title or data, not the headings of a table.
not_a_heading:
  - <number>
  - (vous|nous|je)
  - objet
  - avis d'echeance

# A whole row that holds only a value.
stacked_value:
  - <date_like>
  - <amount>

# A whole row that holds only a label.
stacked_label:
  - (date|mise?|echeance|montant|somme|total|solde|reste|net|a payer|a regler)( <name_token>){0,6}
