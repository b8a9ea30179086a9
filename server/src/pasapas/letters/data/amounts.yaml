# The context that gives an amount its direction, beside the cues of amount_directions.yaml.

# In the sentence: the amount concerns the reader, whatever its direction.
generic_label:
  - montant
  - somme
  - total
  - solde
  - s'eleve
  - s'elevent
  - soit
  - vous
  - votre
  - vos
  - cheque
  - cout
  - net (paye|verse)

# After the amount: the reader receives it.
refund_suffix:
  - (<non_amount> ){0,8}(<will_be>|vous (a ete|est|sont)) (<long_word> )?<paid_out>\b<not_before <wrongly>|alors>
  - (<non_amount> ){0,8}vous (est|sont|sera|seront) (<long_word> )?(du|rendu)e?s?
  - (<non_amount> ){0,8}en votre faveur
  - (<non_amount> ){0,6}<credited_to_bill>

# Another amount in the same sentence.
currency:
  - \d ?<currency>

# At the start of the next sentence: the reader receives the amount.
refund_follow_up:
  - nous vous (l(e|a|es) )?(rembours|restitu|revers)(ons|erons)
  - nous (vous )?(vir|vers)(ons|erons) (ce montant|cette somme)
  - (ce montant|cette somme|ce trop-<word>|ce solde|il|elle) vous (sera|va etre) (<long_word> )?<paid_out>
  - (ce montant|cette somme|ce trop-<word>|ce solde|il|elle) (va vous etre <paid_out>|sera (deduit|vire|credite)e?)

# After the amount: the reader owes it.
due_suffix:
  - (<non_amount> ){0,7}alors qu'(il|elle)s? n'
  - (<non_amount> ){0,7}<is_or_remains> (due?s?|impayee?s?|a payer|a regler|a votre charge)
  - (<non_amount> ){0,7}(doit|doivent) (nous )?etre (<paid>|remboursee?s?|adressee?s?)
  - (<non_amount> ){0,7}ser(a|ont) (preleve|debite|retenu)e?s?
  - (<non_amount> ){0,3}(vous incombe|(est|sont) mise?s? a votre charge)
  - (<non_amount> ){0,3}ser(a|ont) recuperee?s?
  - (<non_amount> ){0,7}<wrongly>
  - (<non_amount> ){0,3}(est|sont) (exige|demande|requis)e?s?

# In the label: on a benefit statement, what the office pays.
net_amount:
  - net (a payer|paye)
  - (montant|total) (net )?(paye|regle)

# In the sentence: an amount without a direction is still worth showing. Otherwise it is incidental.
amount_label:
  - montant
  - somme
  - total
  - solde
  - s'elev(e|ent)
  - (cout|tarif|prix)
  - (loyer|cotisation|mensualite|prime)s?
  - (estim|evalu)*

# Before the amount: it qualifies a noun, as in "votre aide de 80 €", so the sentence is about something else.
attribute:
  - <not_after est|sera|sont|seront|desormais>de
  - <word> ?\((<word> ?){0,2}

# In the sentence: the amount is the reader's own.
reader:
  - (vous|votre|vos)

# After the amount: it is settled or cancelled.
info_suffix:
  - (<non_amount> ){0,4}(est|a (bien |deja )?ete) (donc |bien )?(acquitte|encaisse|solde)e?
  - (<non_amount> ){0,4}(a bien ete (recue?|<paid>|enregistree?)|nous est bien parvenue?)
  - (<non_amount> ){0,3}deja (ete )?(<done>|(achete|rembourse)e?s?)

# At the start of the sentence: the sentence exists to state the amount.
headline:
  - (montant|total|somme|solde|net|reste|cout<colon>)
  - (celle|celui)-ci

# In a request: it may be for money.
settlement:
  - <amount>
  - (somme|montant|solde)
  - regularis(er|ez|ation)
  - (faire|faites) le necessaire

# In a request: it is for information or documents, or its amount is a threat.
inquiry:
  - (expliqu|precis|justifi|declar|indiqu|repon)*
  - confirm* ... que
  - (dossier|document|piece|preuve|copie|attestation|releve|rib)s?
  - facture (acquittee|originale)
  - (eviter|faute de quoi|sans quoi|sous peine|sinon)

# The whole text before the amount: the noun that it qualifies is the subject of the sentence.
subject:
  - ((le|la|une?|votre|vos|cette) |l')?<not_before demande|nous|vous|je|il>(<elided_word> ){1,4}de
