# Each concept lists its phrases in both languages. Case, accents and plurals are ignored, and `*` stands for any
# ending. The words of an `idiom` do not count on their own: "driving school" is not a school.
abroad: >-
  abroad, overseas, foreign, back home, at home, home country, my country, another country, other country,
  outside france, offshore, non french, not french, international, old country, previous country, etranger, etrangere,
  mon pays, au pays, notre pays, pays d origine, autre pays, hors de france, non eu, hors ue, eu country, the us,
  my us, a us, our us, from us, us bank, us account, us salary, us income, us company, us employer, us driver,
  us license, us pension, us social security, us stock, us brokerage, u s, usa, the states, united states, america*,
  etats unis, uk, britain, british, britannique, england, angleterre, royaume uni, scotland, anglaise, compte anglais,
  permis anglais, ireland, irish, irland*, canad*, quebec*, ontario, california*, texas, florida, new york, london,
  londres, manchester, dublin, berlin, munich, madrid, lisbon*, toronto, sydney, mumbai, australi*, new zealand,
  india*, inde, indien*, china, chine, chinese, chinois*, japan*, japon*, korea*, coree*, vietnam*, philippin*,
  singapo*, hong kong, pakistan*, bangladesh*, indonesi*, thailand*, iran*, dubai, uae, emirat*, israel*, leban*,
  liban*, turkey, turkish, turc, turqu*, egypt*, morocc*, maroc*, algeri*, tunisi*, senegal*, camero*, ivoir*, mali,
  nigeria*, ghana*, kenya*, south africa, south african, brazil*, bresil*, mexic*, mexique, colombi*, argentin*,
  chile*, chili*, peru*, perou, venezuel*, german*, allema*, spain, spanish, espagn*, italy, italia*, italie*,
  portug*, belgi*, belge, netherlands, dutch, pays bas, swiss, switzerland, suisse, genev*, luxembourg*, poland,
  polish, pologne, polonais*, romania*, rouma*, swed*, suede, norw*, denmark, danish, austria*, greece, greek, grece,
  ukrain*, russi*, russe, dollar, pound, rupee, usd, gbp, casablanca, rabat, alger, tunis, dakar, abidjan, delhi,
  bangalore, shanghai, beijing, tokyo, seoul, istanbul, barcelon*, milan, rome, amsterdam, brussels, bruxelles,
  chicago, boston, seattle, montreal, vancouver, melbourne, sao paulo, edinburgh, bristol, leeds, over there, la bas,
  back in, hors france, outside of france, athens, lagos, nairobi, cairo, beirut, moscow, kyiv, warsaw, vienna,
  zurich, stockholm, bogota, lima, buenos aires, manila, chennai, pune, hyderabad, taiwan*, malaysia*, nepal*,
  sri lanka, congo*, guine*, benin*, togo*, madagascar, haiti*, syri*, afghan*, armeni*, georgia*, serbi*, bulgar*,
  hungar*, czech*, finland, finnish, saudi*, qatar*
arrival: >-
  arriv*, landed, newcomer, new in france, new to france, new here, moved to france, moving to france, moved here,
  move to france, came to france, came here, got here, relocat*, settled, installe*, entered france, entree en france
first_time: >-
  first, 1st, premier*, 1ere, never filed, never declared, never done, never sent, never paid, jamais declare,
  jamais fait, jamais rempli, never had, jamais eu
ownership: >-
  i own, we own, owner, homeowner, bought, buy, buying, purchas*, inherit*, achet*, achat, acquis, herit*,
  suis proprietaire, sommes proprietaires, devenu proprietaire, que proprietaire, nouveau proprietaire, notaire,
  notary, completed on, closed on, our house, our apartment, our flat, our property, my property
keep: keep, kept, still have, still got, still open, left open, dormant, unused, garde*, conserve*, ai encore, ai toujours
change: chang*, updat*, modif*, switch*, adjust*, ajust*, mettre a jour, mise a jour, actualis*
lower_or_raise: >-
  lower*, reduc*, decreas*, dropped, increas*, too high, too much, so much, went down, went up, a raise, pay rise,
  pay cut, baiss*, reduire, diminu*, augment*, trop eleve, trop haut, trop d, modul*, halved, doubled, earn less,
  earning less, earn more, gagne moins, gagne plus, part time, mi temps, temps partiel
declare: >-
  declar*, report*, disclos*, signal*, mention*, tell the, tell france, inform, notify, prevenir, informer,
  never declared, jamais declare, never filed, le dire, dire aux, dire au, need to know, want to know, care about,
  list
register: >-
  regist*, enrol*, sign up, signing up, signed up, join, inscri*, enregistr*, affili*, admission, get into, set up
open: open*, ouvr*, ouvert*, get a, get one, need a, need one, create, creer
start: start*, launch*, set up, setting up, become, create, creer, creation, lancer, devenir, monter, commenc*, open*, ouvr*
choose: choos*, pick, nominat*, designat*, choisi*, choix, assign*, find, trouver, regular, main, official
exchange: exchang*, swap*, convert*, conversion, echang*, trade in, transfer*, french one, equivalen*
expiry: >-
  expir*, run out, runs out, running out, ran out, ends, ending, valid until, finishes, perime*, se termine,
  prend fin, finit, fin de validite, echeance, bientot fini, valable jusqu, months left, weeks left, finissent, finir,
  nearly finished, almost finished, almost over, almost up, nearly up, good until, good till, valid till, lapse*,
  se terminer, plus valable
renew: >-
  renew*, renouvel*, extend*, extension, prolong*, stay longer, stay another, rester plus, second year, another year,
  stay on, to stay, remain in, keep living, veux rester, pour rester, souhaite rester, deuxieme annee, refaire
lost: lost, lose, stolen, forgot*, misplaced, perdu*, perte, vole, volee, oubli*
card: card, carte
number: number, numero, num, id, identifier, identifiant, digit, chiffre
login: log in, login, log into, sign in, password, online account, connect*, connexion, mot de passe, acceder, access
online: online, website, site, en ligne, internet, portal
student: student, study, studying, studies, universit*, master, phd, etudi*, etudes
partner: wife, husband, spouse, partner, femme, mari, epou*, conjoint*
child: >-
  child*, kid, son, daughter, baby, babies, newborn, toddler, teen*, twins, boy, girl, year old, yo, little one,
  enfant, fils, fille, bebe, nouveau ne, garcon, jumeau*, jumelle, ado, adolescent*, gave birth, accouch*, minor,
  mineur*, nephew, neveu, stepson, stepdaughter, grandson, granddaughter, gamin*, infant
several: two, three, four, 2, 3, 4, second, third, 2nd, 3rd, twins, deux, trois, quatre, deuxieme, troisieme, 2eme, jumeau*
idiom: >-
  is fine, s fine, its fine, was fine, be fine, are fine, am fine, all fine, works fine, went fine, just fine,
  driving me, into account, rendu compte, rendue compte, rends compte, en compte, je compte, suis etranger,
  suis etrangere, etudiant etranger, etudiante etrangere, foreign student, international student, business school,
  language school, engineering school, ecole de commerce, ecole d ingenieur, am lost, m lost, im lost, so lost,
  suis perdu, suis perdue, first name, a permis de, on the other hand, trial period, tennis court, in the bank,
  declared fine, filed fine, going fine, worked fine, totally fine, bank holiday, primary residence, first class,
  old enough, driving school, auto ecole, tax stamp, timbre fiscal, visa tax, licence plate, license plate,
  number plate, permis de sejour, permis de residence, driving permit, driver permit, international permit,
  us social security, ameli account, compte ameli, caf account, compte caf, tax account, impots account,
  compte impots, compte fiscal, online account, a mon compte, mon propre compte, life insurance, assurance vie,
  car insurance, home insurance, carte grise, carte bancaire, carte bleue, debit card, tax number, numero fiscal,
  tax id, identifiant fiscal, quitus fiscal, family doctor, medecin de famille, primary doctor, primary care,
  second hand, second home, second year, domicile fiscal, proof of address, justificatif de domicile, email address,
  suis proprietaire, sommes proprietaires, devenu proprietaire, rental car, rental income, rent out, renting out,
  valid until, prise en charge, frais de garde, garde des enfants, retrait de points, be illegal, become illegal,
  am i illegal, three months, 3 months, two months, 2 months, trois mois, 3 mois, deux mois, 2 mois, 2 ans, 3 ans,
  4 ans, 2 year, 3 year, 4 year, two years, three years, how much salary, how much income, how much tax,
  how much rent, how much time, how much will i get, how much can i get, by accident, t dispute, not disputing,
  not contesting, t contest, conteste pas, keeps paying, keeps asking, a challenge, hit me with, not ignore,
  life insurance company, have to leave france for, must leave france for, have to leave the country for,
  dois quitter la france pour, avant de quitter la france, droit de quitter la france, in order to, un proces verbal,
  jugement de divorce, stopped working
job_loss: >-
  unemployed, lost my job, laid off, redundant, out of work, chomage, perdu mon travail, perdu mon emploi, sans emploi
