# The words before a date that say whether the letter was written on it.

# Names the letter's date and nothing else.
explicit_label:
  - date (de l'|d'|du |de la |de ce |de cet |du present )(avis|courrier|lettre|document|acte)( de <word>)?
  - date d'envoi( (de|du) <words>)?
  - date d'emission( (de|du) <words>)?
  - date d'edition( (de|du) <words>)?
  - date d'etablissement( (de|du) <words>)?
  - date d'expedition( (de|du) <words>)?
  - fait (<town> )?le
  - fait (au|en) <words>,? le
  - envoye<colon>

# Dates a document, which may be this letter or an earlier one.
issue_label:
  - date (de (la )?|du )facture
  - date (de (la )?|du )facturation
  - date (de (la )?|du )notification
  - date (de (la )?|du )decision
  - date (de (la )?|du )signification
  - date (de (la )?|du )releve
  - date (de (la )?|du )relance
  - date (de (la )?|du )mise en demeure
  - date (de (la )?|du )titre
  - <document_type>( (de |d')?<long_word>)?( <document_number>)? (en date )?du
  - situation (arretee )?au
  - emission
  - edition
  - l'an ... le
  - <issued>( <town>)? (le|du)
  - remise? en main propre le
  - date de la contrainte

# Makes the dated document an earlier one.
earlier_document:
  - (votre|vos|notre|nos|mon|ma|mes|son|sa)
  - (premiere?|derniere?) (lettre|courrier)
  - vous
  - nous
  - suite
  - vu
  - par
  - initiale?
  - precedente?
  - jugement
  - un
  - une
  - vertu
  - titre de
  - carte
  - visa
  - passeport
  - permis
  - recepisse
  - cerfa
  - modele
  - version
  - imprime <number_sign>
  - (je|j'ai)
  - <not_after de>(l'|le |la )<document_type>

# A label that does not say what it dates.
plain_label:
  - date

# The date belongs to something other than the letter.
other_event:
  - nee?
  - naissance
  - loi
  - decret
  - infraction
  - constatee?
  - commise?
  - recouvrement
  - limite
  - echeance
  - avant
  - tard
  - depuis
  - jusqu'au
  - rendez-vous
  - audience
  - convoquee?
  - valable
  - validite
  - expir*
  - effet
  - entree?
  - arrivee?
  - recue?
  - deposee?
  - signee?
  - rendue?
  - prelev*
  - versee?
  - payee?
  - payer
  - regler
  - exigible
  - (vous|sera|ete|avez|avons|que|qui)
  - periode
  - delivree?
  - soins
  - faits
  - validee?
  - verifiee?
  - inscrite?
  - enregistree?
  - creee?
  - creation
  - declaree?
  - homologue
  - relevee
  - echue?
  - mise? a jour

# After the date: an event has a time, but a letter does not.
time_of_day:
  - heure
  - horaire
  - (a |de )?<time>

# Before a date: it had passed when the letter was written.
past_event:
  - (votre|notre|mon|ma|par) (courrier|lettre|demande|courriel|relance|reclamation) (en date )?du
  - (avez|avons|ai) (bien )?(recu|depose|envoye|adresse|ecrit|signe),? le

# After the date: a sentence goes on about the dated document, so it is an earlier one.
predicate:
  - (est|a ete|etait|etant|n'a|n'ayant|restee?|demeuree?)
