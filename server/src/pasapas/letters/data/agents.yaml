# Verb forms that say who acts. The last one before a date decides.

# The reader acts.
reader:
  # An obligation.
  - devez
  - devrez
  - doit
  - doivent
  - devr(a|ont)
  - devant (etre|intervenir|nous)
  - (faut|faudra)
  - (convient|conviendra)
  - (suffit|suffira)
  - vous (appartien|incomb)*
  - etes (donc )?(tenue?|priee?|invitee?|sommee?|mise?)
  - (est|reste|sera) (donc )?(imperatif|indispensable|necessaire|obligatoire)
  - (est|reste) (donc )?(important|urgent|requis|exige|souhaite)e?
  - (<is_or_remains> )?attendue?s?<not_before que>
  - a (nous |lui |me |m')?<task_verb>
  - payables?
  - vous (etes )?engag(ez|ee?) a
  - vous (nous |me |m'|les? |la )?(regl|pay|pai|vers|vir|adress|retourn|acquitt|rembours|f|effectu)erez
  - que vous ([\w']{2,5} ){0,2}<stem>iez
  - de votre part
  # A request.
  - merci (de|d')<not_before votre|avoir>
  - remerci(e|ons) (par avance )?(de|d')<not_before votre|avoir>
  - priere de
  - veuillez
  - voudrez bien
  - bien vouloir
  - (saurais|saurions) gre
  - (serais|serions) (obliges?|reconnaissante?s?)
  - vous (invit|demand|pri|somm|conseill|recommand)(e|ons)
  - vous engageons
  - vous (mets|mettons) en demeure
  - vous enjoins
  - vous (fais|est fait) (commandement|sommation)
  - vous (est|sont) (<word> )?(demande|enjoint|ordonne|fait commandement|fait sommation)s?
  - attend(s|ons|rons) (votre|vos|le|la|les|ce|ces)
  - dans l'attente (de|du) (votre|vos|ce|ces|reglement|paiement)
  - nous (l'|les )attendons
  - nous dev(ons|rons) (les? |la |l')?(recevoir|avoir recu|disposer|etre en possession)
  - compt(e|ons) sur
  - besoin (de|du|des|d')
  - en (avons|ai) besoin
  - nous (faut|faudrait|manque)
  - souhait(ons|erions|e|erais) (recevoir|obtenir|connaitre)
  - (pourriez|pouvez)-vous
  # Time that the reader is given.
  - vous disposez
  - vous avez(?= (donc |encore )?(jusqu|\d|$))
  - vous (l')?(laiss|accord|donn)(e|ons)
  - vous (est|sont) (<word> )?(imparti|laisse)s?
  - vous est (<word> )?(possible|loisible)
  - date (limite|butoir)
  - delai (de (paiement|reglement|regularisation)|pour|qui vous est) ... (prend(ra)? fin|(expir|termin|achev)e(ra)?)
  # An imperative.
  - <not_after vous|vous ne|vous n'|vous le|vous la|vous les|vous l'|vous nous|vous en|vous y><imperative>
  - dites
  - faites
  # A failure to act.
  - (a defaut|faute|en l'absence) (de|d'|pour vous)<not_before reponse <from_sender>>
  - passee? (le|la date du)
  - non (<done>|\w<stem>ee?s?)
  - si<not_before vous n'avez (pas|rien|toujours pas) recu> <failure_clause>
  - (ou|s'il|s'ils) <failure_clause>
  - sans reponse<not_before <from_sender>>
  - sans nouvelles?<not_before de notre>
  - sans (reglement|paiement|regularisation)
  - sans (retour|action|reaction|manifestation|demarche|reception)
  - sans (ce|cet|cette|ces|les|votre|vos)
  - sans (pieces?|justificatifs?|documents?|attestation|declaration|confirmation)
  - recev(ons|ions) pas
  # A condition that the reader must meet.
  - sauf<not_before erreur>
  - sous reserve
  - a (la )?condition
  - a moins
  - pourvu que
  - si vous (ne |n')<not_before avez (pas|rien) recu|recevez><word>
  - si vous (nous |les? |la )?(payez|reglez|r?envoyez|retournez|transmettez|repondez|deposez)
  - si nous (ne )?recevons
  - seule?s? (le|la|les) <word> <done>
  - (nous|me) parvien(t|nent|ne)
  - (nous|me) (est|sont) (parvenu|retourne|transmis)e?s?
  - en (le |la |les |nous )?(pay|regl|r?envoy|retourn|repond)ant

# Someone else acts, or nobody does.
other:
  # A named third party.
  - par (l'entreprise|l'administration)
  - par nos (services|soins|equipes)
  - par votre (employeur|bailleur|proprietaire|banque|medecin)
  - <third_party> (doit|devra)<not_before etre saisi>
  - <third_party> a(?= jusqu| $)
  - a qui un delai
  - demande a (votre|l'|la|son)
  # The future tense.
  - <not_after qui vous|qui>(sera|seront)<not_before due?s?|exigibles?|necessaires?|a >
  - serez <not_before tenu|redevable><word>
  - (recevrez|percevrez|toucherez|obtiendrez|saurez|verrez)
  - pourrez (le |la |les |l')?(telecharger|consulter|utiliser|suivre|acceder)
  - <not_after que nous|que nous vous><not_before devrons|esperons|considerons><stem>[edr]rons
  - <stem>[ed]rai
  - <not_after qui vous><not_before <obligation_future>>\w{1,12}(er|ir|dr|ttr|err|ivr|cevr)(a|ont)
  - aura (lieu )?(?=avant|au plus|sous|dans|d'ici)
  - nous allons
  - je vais
  - (va|vont) (vous |etre )<word>
  # A commitment or an estimate.
  - nous nous (engageons|efforcons)
  - nous (devons|devrions)
  - je m'engage
  - s'engag(e|ent)
  - est tenue? de
  - (decision|jugement|avis) (doit|devra) (etre (rendue?|prise|notifiee?)|intervenir)
  - (carte|titre|virement|remboursement) (<token> ){0,3}doit (arriver|apparaitre)
  - devrai(t|ent)
  - devriez (le |la |les |l')?(recevoir|avoir|obtenir|voir)
  - (doit|doivent|devra|devront) (vous|s'achever|durer|etre (retabli|livre|remise? en service)*)
  - dispos(e|ent|ons) (de|d')
  - pourr(a|ait|ont) intervenir
  - (comptez|(faut|faudra) compter)
  - delibere
  - (est|sont) (generalement|habituellement|normalement|en general|en principe|en moyenne)
  - previsionnel(le)?
  - estimee?
  - indicati(f|ve)
  # The sender's silence, or advice to do nothing.
  - silence
  - (absence de|sans|defaut de) (reponse|nouvelles?) (de notre|de nos|de l'administration|de la|de sa|du)
  - vous n'avez (pas|rien|toujours pas) (recu|obtenu|eu|de nouvelles?|de reponse)
  - vous ne recevez (pas|rien)
  - <not_after si vous>(ne |n')\w<stem>ez (aucune?|rien)
  # A statement in the present tense.
  - vous (est|sont) (adresse|envoye|verse|notifie|delivre|rembourse)e?s?
  - (recoit|repond|intervient|apparait|vous parvient)
  - <is_or_remains> (traite|instruit|examine|effectue|confirme|enregistre|accepte|pris)e?s?
  - <is_or_remains> (apporte|expedie|envoye|rendu|donne|livre|delivre)e?s?
  - <is_or_remains> (restitue|rembourse|credite|prevu|programme|assure)e?s?
  - <is_or_remains> (disponible|accessible|possible|applicable|visible|gratuite?)s?
  - <is_or_remains> en cours
  - nous vous (le |la |les |l')?(rembours|vers|vir|envoy|restitu|repond)ons
  - nous <not_before av|somm|exig|souhait|esper|attend|compt|accept|demand|rest><stem>ons
  # A state that lasts until the date.
  - <is_or_remains> (<long_word> )?(valable|valide|maintenue?|couverte?|garantie?)s?
  - <is_or_remains> (<long_word> )?(attribue|renouvele|verse|suspendu)e?s?
  - (autorise|permet)
  - etes (exoneree?|dispensee?|couverte?|assuree?)
  - beneficiez<not_before d'un delai>
  - avez droit

# After the date: turns what the sender will do into a time limit for the reader.
unless_reader_acts:
  - si vous (ne |n')<not_before avez (pas|rien) recu|recevez><word>
  - (sans|sauf|faute de|a defaut de) <long_word> de votre part
  - (sans|sauf|faute de|a defaut de) (paiement|reglement|regularisation)
  - (si|s'il|s'ils)<not_before vous n'avez (pas|rien) recu> <failure_clause>
  - (s'il|s'ils|si elles?) (reste|restent|demeure|est toujours) (incomplete?|impayee?)s?
  - si (rien|aucune? <word>) ne nous

# Before the date: an appeal is open, and only the reader can lodge it.
right_to_appeal:
  - (recours|contestation|reclamation|appel|opposition)( <word>){0,4} <is_or_remains> (possible|ouverte?|recevable)s?
  - (observations|recours|reclamations?|contestations?) (sont|sera|seront) (recue?|recevable|admise?)s?
