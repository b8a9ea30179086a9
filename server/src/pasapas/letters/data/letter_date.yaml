explicit_label:
  - date (de l'|d'|du |de la |de ce |de cet |du present )(avis|courrier|lettre|document|acte)( de \w{3,15})?
  - date d'(envoi|emission|edition|etablissement|expedition)( (de|du) [\w' ]{3,30})?
  - fait (a [^,]{2,35}?,? )?le
issue_label:
  - (emise?|editee?|etablie?|imprimee?|expediee?|envoyee?|generee?|signifiee?|delivree?|notifiee?|dressee?|datee?)( a [^,]{2,30}?,?)? (le|du)
  - date (de (la )?|du )(facture|facturation|notification|decision|signification|releve|relance|mise en demeure|titre)
  - (avis( de \w{4,14}| d'\w{4,14})?|facture|notification|courrier|lettre|edition|relance|releve|decompte|attestation|convocation|appel|decision|arrete|ordonnance|acte|mise en demeure)( n[°o] ?[\w/ .–]{1,20}(-\w{1,8}){0,3})? (en date )?du
  - situation (arretee )?au|emission|edition|l'an ... le
earlier_document:
  - votre|vos|notre|nos|vous|nous|suite|vu|par|initiale?|precedente?|jugement|un|une|vertu|titre de|carte|visa|passeport|permis|recepisse
  - cerfa|modele|version|imprime n[°o]
plain_label:
  - date
other_event:
  - nee?|naissance|loi|decret|infraction|constatee?|commise?|recouvrement|limite|echeance|avant|tard|depuis|jusqu'au
  - rendez-vous|audience|convoquee?|valable|validite|expir*|effet|entree?|arrivee?|recue?|deposee?|signee?|rendue?
  - prelev*|versee?|payee?|payer|regler|exigible|vous|sera|periode|delivree?|soins|faits
  - validee?|verifiee?|inscrite?|enregistree?|creee?|creation|declaree?|homologue|relevee|echue?|mise? a jour
time_of_day:
  - (a |de )?\d\d? ?(h|heures?|:) ?(\d\d)?|heure|horaire
