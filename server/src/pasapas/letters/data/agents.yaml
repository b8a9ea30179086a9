# Verb forms that say who acts. The last one before a date decides.
reader:
  - devez|devrez|doi(t|vent)|devr(a|ont)|devant (etre|intervenir|nous)|(faut|faudra|convient|conviendra|suffit|suffira)|vous (appartien|incomb)*|etes (donc )?(tenue?|priee?|invitee?|sommee?|mise?)
  - merci (de|d')(?! ?(votre|avoir))|priere de|remerci(e|ons) (par avance )?(de|d')(?! ?(votre|avoir))|veuillez|voudrez bien|bien vouloir|(sau|se)r(ais|ions) (gre|obliges?|reconnaissante?s?)
  - vous (invit|demand|pri|laiss|accord|engage|somm|conseill|recommand)(e|ons)|vous (mets|mettons) en demeure|vous (enjoins|fais (commandement|sommation))|vous (etes )?engag(ez|ee?) a
  - vous (est|sont) (\w{3,16} )?(demande|enjoint|imparti|laisse|ordonne|fait (commandement|sommation))s?|attend(s|ons) (votre|vos|le|la|les|ce|ces)|(est|sont|reste|restent) attendue?s?|compt(e|ons) sur|besoin d(e|u|es|')
  - a (nous |lui |me |m')?(payer|regler|acquitter|verser|reverser|rembourser|retourner|r?envoyer|adresser|rendre|remettre|deposer|transmettre|fournir|produire|remplir|completer|effectuer|faire|retirer|declarer|communiquer)
  - vous disposez|vous avez(?= (donc |encore )?(jusqu|\d|$))|payables?|vous (regl|pay|vers|adress|retourn|acquitt|rembours)erez
  - (est|reste) (donc )?(imperatif|indispensable|necessaire|obligatoire|important|urgent|requis)e?s?|que vous ([\w']{2,5} ){0,2}\w{2,14}iez|dans l'attente d(e|u) (votre|vos|ce|ces|reglement|paiement)
  - de votre part|nous (faut|faudrait|manque)|souhait(ons|erions|e|erais) (recevoir|obtenir|connaitre)|pourriez-vous|pouvez-vous
  - date (limite|butoir)
  # An imperative.
  - (?<!vous )(?<!vous ne )(?<!vous n['])(?<!vous le )(?<!vous nous )(?<!vous en )(?<!vous l['])(?!rendez|assez|retrouvez|consultez|conservez|gardez|parlez|avez|sachez|notez|comptez|\w{2,12}erez)\w{3,14}ez|dites|faites
  # A failure to act.
  - (a defaut|faute|en l'absence) (de|d'|pour vous)(?! ?reponse (de (notre|l'|la |nos)|du))|passee? (le|la date du)|non (\w{3,12}ee?s?|recue?s?|parvenue?s?)|(si(?! vous n'avez (pas|rien|toujours pas) recu)|ou|s'il|s'ils) ([\w']{1,16} ){0,8}(ne|n') ?([\w']{1,12} ){1,3}(pas|aucune?|rien) (\w{2,8} ){0,2}(recu|parvenu|regle|paye|repondu|transmis|retourne|envoye|regularise|fourni|remis|produit|complete|effectue|depose|communique|adresse|intervenu|fait)e?s?
  - sans (reponse(?! (de (notre|l'|la |nos)|du))|nouvelles?(?! de notre)|retour|reglement|paiement|regularisation|action|reaction|manifestation|demarche|reception|ce|cet|cette|ces)|recev(ons|ions) pas
  # A condition that the reader must meet.
  - sauf(?! erreur)|sous reserve|a (la )?condition|a moins|pourvu que|si vous (ne |n')(?!avez (pas|rien) recu|recevez)\w{2,14}|si vous (payez|reglez)|(nous|me) (parvien(t|nent|ne)|(est|sont) (parvenu|retourne|transmis)e?s?)
other:
  - par (l'entreprise|nos (services|soins|equipes)|l'administration|votre (employeur|bailleur|proprietaire|banque|medecin))
  # The future tense.
  - (?<!qui vous )(?<!qui )(sera|seront)(?! (due?s?|exigibles?|necessaires?|a ))|serez (?!tenu|redevable)\w{3,14}|(recev|percev|touche)rez
  - (?<!que nous )(?<!que nous vous )(?!devrons|esperons|considerons)\w{2,12}[edr]rons|\w{2,12}[ed]rai|aura (lieu )?(?=avant|au plus|sous|dans|d'ici)
  - (?<!qui vous )(?!devr|faudra|conviendra|appartiendra|suffira|permettr|evitera|vaudra)\w{1,12}(er|ir|dr|ttr|err)(a|ont)
  - (nous|je) (allons|vais|nous engageons|m'engage|nous efforcons|devons|devrions|prevoyons|repondons|traitons)|(va|vont) (vous |etre )\w{3,14}|s'engagent?|s'engage|est tenue? de|a qui un delai
  - devrai(t|ent)|devriez (le |la |les )?recevoir|(doi(t|vent)|devr(a|ont)) vous|dispos(e|ent|ons) d(e|')|pourr(a|ait|ont) intervenir|silence|comptez
  - (administration|service|commission|caisse|prefet|prefecture|mediateur|bailleur|proprietaire|banque|tribunal|employeur|defendeur) (doit|devra|a(?= (jusqu|$)))
  - (absence de|sans|defaut de) (reponse|nouvelles?) (de (notre|l'administration|la|nos|sa)|du)|vous (n'avez (pas|rien|toujours pas) (recu|de (nouvelles?|reponse)|obtenu|eu)|ne recevez (pas|rien))|(?<!si vous )(ne |n')\w{3,12}ez (aucune?|rien)|delibere
  - (est|sont) (generalement|habituellement|en general|en principe|en moyenne|normalement)|vous (est|sont) (adresse|envoye|verse|notifie|delivre|rembourse)e?s?|recoit|repond|intervient
  # A statement in the present tense.
  - (est|sont|reste|restent) (apporte|traite|instruit|examine|expedie|rendu|donne|prevu|livre|delivre|effectue|restitue|rembourse|envoye|programme)e?s?
  - (est|sont|reste|restent) (disponible|accessible|possible|en cours|confirme|enregistre|accepte|pris|assure|gratuit|applicable|credite|visible)e?s?
  - nous (?!av|somm|exig|souhait|esper|attend|compt|accept|demand|rest)\w{2,12}ons|demande a (votre|l'|la|son)|etes (exoneree?|dispensee?|couverte?|assuree?)|previsionnel(le)?|estimee?|indicati(f|ve)
  # A state that lasts until the date.
  - (est|sont|reste|restent|demeure|demeurent) (\w{4,12} )?(valables?|valides?|maintenue?s?|couverte?s?|garantie?s?|attribuee?s?|renouvelee?s?|versee?s?|suspendue?s?)|(autorise|permet)|beneficiez(?! d'un delai)|avez droit
unless_reader_acts:
  - si vous (ne |n')(?!avez (pas|rien) recu|recevez)\w{2,14}|(sans|sauf|faute de|a defaut de) (\w{4,15} de votre part|paiement|reglement|regularisation)
