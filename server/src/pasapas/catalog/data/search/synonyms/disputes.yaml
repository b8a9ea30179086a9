removal: >-
  oqtf, irtf, deport*, obligation de quitter, obligation to leave, order to leave, ordered to leave,
  quitter le territoire, leave the territory, leave french territory, must leave france, have to leave france,
  days to leave, must leave the country, have to leave the country, me to leave france, me to leave the country,
  dois quitter la france, pour quitter la france, de quitter la france, removal order, detention, detained,
  centre de retention, en retention, house arrest, assigne a residence, assignation a residence, arrested,
  custody of the police, police custody, garde a vue, eloignement, undocumented, sans papiers, told to leave,
  leave france within, leave the country within, leave within, quitter la france sous, quitter la france dans,
  sent back, renvoye dans mon pays, overstay*, situation irreguliere, without papers, without valid papers,
  no valid papers, banned from, banning me, entry ban, re entry ban, interdiction de retour,
  interdiction du territoire, reconduite, expulsion order, expulse de france, expelled from france,
  arrete d expulsion, dublin transfer
eviction: >-
  evict*, expuls*, kick me out, kick us out, kicking me out, kicking us out, kicked me out, kicked out, throw me out,
  throw us out, throwing me out, threw me out, the locks, locked me out, serrure, me mettre dehors,
  nous mettre dehors, mis dehors, a la porte, a la rue, notice to quit, quitter les lieux, cut off the water,
  cut the electricity, cut off the electricity, coupe l eau, coupe l electricite, me mettre a la porte, wants me out,
  wants us out, throwing us out, on the street, my things outside, wants us gone, wants me gone, us to leave the,
  me to leave the flat, me to move out, us to move out, veut que je parte, veut qu on parte, conge pour vente,
  mes affaires dehors, mes affaires sur, my belongings, my stuff out, treve hivernale
violence: >-
  violen*, abuse*, abusi*, assault*, hits me, hit me, beats me, me frappe, me bat, agress*, confisq*, confiscat*,
  took my passport, taken my passport, holding my passport, keeps my passport, pris mon passeport,
  garde mon passeport, hurting me, hurts me, hitting me, beat me, beating me, m a frappe, m a frappee, me fait du mal,
  attacked, afraid of my husband, peur de mon mari
legal_action: >-
  lawyer, solicitor, attorney, sue, sued, suing, lawsuit, court, tribunal, judge, legal action, legal advice,
  legal aid, legal help, legal option, summons, summoned, prosecut*, press charges, bailiff, debt collector,
  debt collection, appeal*, dispute*, disputing, contest*, challenge, fight, overturn*, avocat*, en justice, juge,
  plainte, poursui*, attaquer, huissier, commissaire de justice, recours, recourse, faire appel, litige, contentieux,
  prud hommes, prudhomme, mise en demeure, formal notice, aide juridictionnelle, assignation, mediat*, ombudsman,
  defenseur des droits, defend myself, me defendre, seiz*, saisie, satd, garnish*, custody, garde de mes enfants,
  garde des enfants, compensation, dommages et interets, divorcer, divorcing, a divorce, to divorce, for divorce,
  le divorce, de divorce, alimony, child support, complaint, hearing, audience, litigation, legal letter, legal case,
  inspection du travail, labour inspector, labor inspector, cnda, injonction, commandement, recouvrement, criminal,
  charged with, police station, commissariat, saisir, saisi, juridique, collection agency, small claims, barrister,
  conciliat*, procureur, refere, rapo, pension alimentaire, alcoolemie, drunk driving, drink driving, dui, back taxes,
  arrieres, trial date, my trial, jugement, judgment, judgement, verdict, condamn*, convicted, sentenced,
  main courante, taking me to, prud homme, un proces, au proces, coming after me, coming after us, going after me,
  served with, been served, liable for damages, subpoena, court order, lawyer s letter, convocation au commissariat,
  huissiers, saisies
wrongdoing: >-
  discrimin*, racis*, harass*, harcel*, illegal, illegale, illegalement, illegally, unlawful*, unfair*, injust*,
  accus*, fraud*, threat*, menac*, scammed, arnaque*, escroq*, because of my nationality, because of my origin,
  because of my religion, a cause de mon origine, a cause de ma nationalite, redressement, tax audit, controle fiscal,
  reassess*, proposition de rectification, because i m foreign, because i am foreign, because i m a foreigner,
  because i am a foreigner, because i m black, because of my name, because of my accent, my skin, hijab, headscarf,
  voile, voilee, ma couleur, mes origines, a cause de mon nom, to foreigners, aux etrangers, identity theft,
  stole my identity, usurp*, scam, blackmail*, chantage, exploit*, au noir, under the table, forged, audited,
  investigat*, botched, malpractice, negligen*, erreur medicale, never made, unauthorised, unauthorized,
  sans fiche de paie, sans contrat de travail, non declare par, kidnap*, abduct*, audit, auditing, made up, falsif*,
  fraude, victim*, below the minimum, below minimum, moins que le smic, theft, defam*, diffam*
disagreement: >-
  disagree*, don t agree, dont agree, not agree, they are wrong, they re wrong, not true, not my fault, my rights,
  is that legal, is this legal, can they do, can he do, pas d accord, pas daccord, desaccord, c est faux,
  sont mes droits, il le droit, ils le droit, est ce legal, isn t mine, not mine, don t owe, do not owe,
  their mistake, their error, never agreed, never signed, allowed to do, can she do, have the right to, what rights,
  object to, ne dois rien, leur erreur, leur faute, elle le droit, c est legal, refuse de payer, i refuse, je refuse,
  never owed, force them, make them, fight back, what can i do against, contre lui, contre eux, contre elle,
  against them, against him, against her, against me, contre moi, wrongly, wrongful*, a tort, falsely, pas normal,
  can they just, can he just, can my landlord, can my employer, can my boss
refusal: >-
  refus*, reject*, rejet*, denied, deny, denies, declined, turned down, said no, revoked, withdrawn, withdrew,
  cancelled, canceled, annule*, retrait, dit non, defavorable, refuses to, refusing to, refuse de, refusent de,
  not be renewed, pas renouvele, retire mon titre, classe sans suite, adjourned, ajourn*, irrecevable, inadmissible,
  negative decision, reponse negative, decision negative
unwilling: >-
  refus*, won t, wont, will not, doesn t want, ignor*, never returned, never gave, not returned, hasn t, hasnt,
  has not, not giving, not returning, didn t give, didn t return, kept, keeping, keeps, withhold*, veut pas,
  veulent pas, rend pas, pas rendu, jamais rendu, garde*, retient, repond pas, repond plus, fait rien, does nothing,
  refuses to, refusing to, refuse de, refusent de, won t give, wont give, won t return, won t refund, veut pas me,
  never got, still not, still no, toujours pas, pas recupere, pas restitue, deduct*, haven t, never paid, charging
suspension: >-
  suspend*, cut off, cut my, cut our, froze*, blocked, closed my, coupe*, supprim*, bloque*, cloture*, radie*,
  a ferme, ont ferme, arrete de verser, arrete mes, arrete mon, stopped my, stopped our, stopped paying, were stopped,
  was stopped, been stopped, retire le permis, retire mon permis, taken away, took away
overpayment: >-
  overpay*, trop percu, indu, pay back, pay it back, repay, demand back, demanding, demands, claiming, reclame*,
  de rembourser, dois rembourser, i owe, we owe, chasing me, chasing us, wants back, want back, money back from me,
  clawing, claw back, rendre l argent, paid too much, paid me too much, trop verse, apl back, benefits back,
  allowance back, it all back, euros back, tout rembourser
deposit: deposit, caution, depot de garantie
disrepair: >-
  mould, mold, heating, repair*, leak*, hot water, moisi*, chauffage, repar*, fuite, insalubre, eau chaude, travaux,
  bedbug, rats, cockroach*, damp, punaise, cafard, humidite, boiler, chaudiere
employer: employer, boss, manager, my company, employeur, patron*
dismissal: >-
  fired, sacked, dismiss*, licenciement, licencie, licenciee, laid me off, let me go, mis a pied, m a vire, ete vire,
  fait virer, me virer, ete viree, m a viree, fire me, sack me, was let go, been let go, terminated me, terminated my,
  severance, rupture conventionnelle, to resign, demissionner, ete renvoye, ete renvoyee, rompu mon contrat
unpaid: >-
  unpaid, not paid, t paid, hasnt paid, not been paid, t been paid, not paying, t pay me, t paying, owes me,
  never paid, refuses to pay, stopped paying, impaye*, pas paye, pas payee, paie pas, paye pas, paie plus, paye plus,
  me doit, pas verse, refuse de payer, refuse de me payer, doesn t pay, doesnt pay, didn t pay me, won t pay,
  wont pay, refuse to pay, refusing to pay, veut pas payer, veut pas me payer, jamais paye, no salary, pas de salaire,
  pas recu mon salaire
status_application: asylum, asile, naturali*, citizenship, regroupement familial, family reunification, ofpra
counterparty: >-
  garage, dealer*, seller, shop, store, company, builder, plumber, electrician, movers, insurer, insurance company,
  provider, operator, airline, gym, neighbo*, flatmate, roommate, ex, business partner, tenant, my tenant, vendeur,
  garagiste, magasin, societe, artisan, plombier, demenageur, assureur, mon assurance, operateur, fournisseur,
  voisin*, colocataire, associe, mon locataire
grievance: >-
  won t let, wont let, won t give, wont give, won t return, won t fix, won t refund, won t pay, wont pay, refuses to,
  refusing to, refuse de, refusent de, veut pas me, m empeche, disappeared, disparu, cheated, lied, menti, ripped off,
  overcharg*, keeps charging, still charging, defective, faulty, broken car, vice cache, breach*, stole,
  without notice, without warning, without permission, without my permission, without asking, without a contract,
  no contract, no reason, without explanation, sans preavis, sans prevenir, sans mon accord, sans autorisation,
  sans contrat, sans raison, sans motif, sans explication, raised the rent, raised my rent, augmente le loyer,
  augmente mon loyer, forcing, forced, forces me, makes me, m oblige, me force, blames, damage*, degat*, conflict,
  conflit, overtime, heures sup, heures supplementaires, bully*, insult*, entre chez moi, rentre chez moi, enters my,
  comes into my, lets himself in, shouts, yells, crie, took my money, pris mon argent, keeps my money,
  garde mon argent, never delivered, never finished, jamais livre, jamais fini, sans me dire, sans me prevenir,
  without telling, flooded, inond*, lying, hid, knew, nobody wants to pay, promised, promis, took the kids,
  took the children, took our son, took our daughter, mon terrain, my land, boundary, t rent to, en mon nom sans,
  loan in my name, credit a mon nom, kept my money, kept our money, without paying, sans payer, ghost*,
  stopped replying, stopped answering, blocked my number, won t answer, repond plus
public_office: mairie, town hall, rectorat, urssaf, france travail, pole emploi, consulat*, administration
accident: accident, injur*, crash*, hit by, malpractice, negligen*, blesse*, renverse*, erreur medicale
leave_france: >-
  leave france, leave the country, out from france, out of france, out of the country, back to my country,
  return to my country, go back home, quit france, exit france, quitter la france, quitter france, quitte la france,
  quitter le pays, partir de la france, partir de france, sortir de france, rentrer dans mon pays,
  retourner dans mon pays, rentrer au pays, retourner au pays
order: >-
  ordered, ordering, order, decision, letter say*, paper say*, letter tell*, telling me, say i must, says i must,
  saying i, say i have, says i have, 30 days, 30 jours, 48 hours, 48h, qui dit, disant, me demande de, ordre, ordonne,
  arrete, oblige*
police: police, policier*, gendarm*, cops, flic
tension: >-
  claims, claiming, decided, insist*, pretend*, exige*, suddenly, soudain, allowed, le droit, pressur*, pression,
  billing, charged, charges, extra, rent up, behind, arrears, en retard, problem*, trouble, angry, scared, afraid,
  peur, argu*, complain*, noise, bruit, broke, broken, casse*, no longer, plus de, stopped, what can i do, que faire,
  quoi faire, now says, says i owe, says we owe, wants me to pay, wants us to pay, maintenant il dit,
  veut me faire payer, blam*, denies, nie
