# Character patterns that any phrase can include as <name>. cues.py describes the phrase syntax.

# Any word.
word:
  - \w{1,16}

# A word that cannot be a short negation or article, such as "pas" or "le".
long_word:
  - \w{4,16}

# A few words without punctuation.
words:
  - "[\\w' -]{2,45}"

# A word with its elided article or pronoun, such as "l'avis".
elided_word:
  - "[\\w']{1,16}"

# The part of a verb before its ending.
stem:
  - \w{2,14}

# Anything between two spaces, except a semicolon.
token:
  - "[^ ;]{1,20}"

# A token that does not end a clause.
clause_token:
  - "[^ ,;]{1,20}"

# A token that does not end an amount.
non_amount:
  - "[^ €]{1,15}"

# A token that ends neither an amount nor a label.
label_token:
  - "[^ ,:€]{1,15}"

# A token without digits or a colon.
name_token:
  - "[^\\d :]{1,20}"

# An integer.
number:
  - \d{1,7}

# The abbreviation of "numéro".
number_sign:
  - n[°o]

# A document's number, such as "n° 2027-114".
document_number:
  - <number_sign> ?[\w/ .–]{1,20}(-\w{1,8}){0,3}

# The spellings of the euro.
currency:
  - €
  - euros?
  - eur

# A sum of money, such as "1 204,50 €".
amount:
  - (\d{1,3} )?\d{1,6}([.,]\d\d)? ?<currency>

# A time of day, such as "9 h 30", "09:30" or "neuf heures".
time:
  - \d\d? ?(h|heures?) ?(\d\d)?
  - \d\d?:\d\d
  - \w{3,8} heures

# Before the colon of a label.
colon:
  - (?= ?:)

# The start of the text that is searched, with any bullet.
start:
  - ^\W{0,3}

# The end of the text that is searched, which is usually where the date or amount starts.
end:
  - (?= $)

# A town in a dateline, such as "à Lyon,".
town:
  - a [^,]{2,35}?,?

# Text that is shaped like a date, even if recognition has garbled it.
date_like:
  - \S{1,3}[/.]\S{1,3}[/.]\S{2,5}
  - \S{1,3} \S{3,10} 20\d\d

# The negation "ne" up to the next word. Without its apostrophe it needs a common verb, or "net" would match.
ne:
  - "ne "
  - n[' ]{1,2}
  - n(?=(a|avez|avons|ont|est|etes) )

# Introduces the last day of a range.
until:
  - jusqu'au
  - du( <token>){1,4} au
