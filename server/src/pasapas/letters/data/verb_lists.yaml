# Sets of verb forms that any phrase can include as <name>. cues.py describes the phrase syntax.

# Verbs that introduce a state.
is_or_remains:
  - est
  - sont
  - reste
  - restent
  - demeure
  - demeurent

# The future passive.
will_be:
  - sera
  - seront
  - (va|vont) (vous )?etre

# Verbs of payment, as an infinitive or an imperative.
pay_verb:
  - pay(er|ez)
  - regl(er|ez)
  - acquitt(er|ez)
  - vers(er|ez)

# Verbs that hand information over, as a request.
send_verb:
  - communiqu(er|ez|ant)
  - transmett(re|ez|ant)
  - r?envoy(er|ez)
  - retourn(er|ez)
  - remett(re|ez)
  - indiqu(er|ez|ant)
  - donn(er|ez)

# Verbs that put information on a form or give it on a call, as a request.
enter_verb:
  - renseign(er|ez|ant)
  - saisi(r|ssez|ssant)
  - confirm(er|ez|ant)
  - adress(er|ez)
  - entr(er|ez)
  - fourni(r|ssez)
  - complet(er|ez)
  - inscri(re|vez)
  - rappel(er|ez)
  - prepar(er|ez)

# Participles of a payment by the reader.
paid:
  - payee?s?
  - reglee?s?
  - versee?s?
  - acquittee?s?

# Participles of a payment to the reader.
paid_out:
  - (re)?versee?s?
  - viree?s?
  - remboursee?s?
  - (re)?creditee?s?
  - restituee?s?
  - accordee?s?
  - attribuee?s?

# Participles of something that the reader was asked to do.
done:
  - <paid>
  - recue?s?
  - parvenue?s?
  - repondu
  - transmise?s?
  - retournee?s?
  - envoyee?s?
  - regularisee?s?
  - fournie?s?
  - remise?s?
  - produite?s?
  - completee?s?
  - effectuee?s?
  - deposee?s?
  - communiquee?s?
  - adressee?s?
  - intervenue?s?
  - faite?s?
  - approvisionnee?s?

# Participles of a date that has moved.
rescheduled:
  - reportee?
  - deplacee?
  - decalee?
  - avancee?
  - repoussee?
  - renvoyee?
  - prolongee?
  - prorogee?

# Participles of a link between two bodies.
affiliated:
  - affiliee?
  - liee?
  - rattachee?
  - mandatee?
  - agreee?

# An imperative, other than a courtesy or a piece of advice.
imperative:
  - <not_before rendez|assez|retrouvez|consultez|conservez|gardez|parlez|avez|sachez|notez|comptez|<stem>erez>\w<stem>ez

# A clause such as "les pièces ne sont pas reçues".
failure_clause:
  - (<elided_word> ){0,8}<ne><not_before vous (est|sont|a |ont)>(<elided_word> ){1,3}(pas|aucune?|rien) (<word> ){0,2}<done>

# Future verbs that state the reader's duty or interest, not the sender's plan.
obligation_future:
  - devr(a|ont)
  - faudra
  - conviendra
  - appartiendra
  - suffira
  - permettr(a|ont)
  - evitera
  - vaudra

# Participles of a date that no longer holds.
cancelled:
  - <rescheduled>
  - annulee?
  - remplacee?
  - supprimee?

# Verbs that recall an earlier request.
past_request_verb:
  - deviez
  - devai(t|ent)
  - etai(t|ent)<not_before pas>
  - etiez
  - aviez
  - avions
  - avai(s|t)
  - (auriez|aurait|auraient) du
  - invit(ais|ait|ions)
  - demand(ais|ait|ions)
  - disposiez

# Words for the end of a procedure.
closes:
  - close?s?
  - clotur*
  - termin*
  - s'achev*
  - fin
  - fermera

# The stems of verbs whose negation is not bad news.
neutral_verb:
  - depass
  - exced
  - necessit
  - appelle
  - constitue
  - suspend
  - vaut
  - change
  - demand
  - hesitez
  - oubliez
  - tenez
  - communiquez
  - repondez
  - envoyez
  - donnez
  - cliquez

# Infinitives that set a task after "à", as in "à retourner".
task_verb:
  - (payer|regler|acquitter)
  - (verser|reverser|rembourser)
  - (retourner|r?envoyer|adresser|transmettre|communiquer)
  - (rendre|remettre|deposer|fournir|produire)
  - (remplir|completer|declarer)
  - (effectuer|faire|retirer)

# Participles that date a document.
issued:
  - (emis|edite|etabli|imprime|genere|dresse|date)e?
  - (expedie|envoye|signifie|delivre|notifie)e?

# Words that start a new request after the account of an earlier one.
present_request:
  - (demandons|invitons|prions)
  - (merci|veuillez)
  - (devez|doit|doivent|devrez|devra)
  - (pouvez|disposez|avez)
  - mais
  - <imperative>

# Participles that set a future date.
scheduled:
  - (fixe|programme|prevu|planifie)e?
  - (reserve|attribue|pris)e?
  - (inscrit|convoque)e?

# Verbs that report what another message says.
report_verb:
  - (exig|demand|reclam|invit|menac|press|annonc|propos)(e|ent)
  - promet(tent)?
  - pretend(ent)?

# A sum comes off the reader's next bill.
credited_to_bill:
  - (deduite?s?|en deduction|imputee?s?) (<word> ){1,3}(loyer|facture|quittance|cotisation)s?
