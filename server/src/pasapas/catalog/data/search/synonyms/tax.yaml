tax: >-
  tax, taxes, taxed, taxable, taxation, taxman, impot, impos*, fisc, fiscal*, dgfip, finances publiques,
  tresor public, irs, hmrc, tax office, tax bill, tax notice, tax return, income tax, declaration d impot,
  avis d impot, avis d imposition, declaration de revenus, impot sur le revenu
tax_return: >-
  tax return, tax form, tax declaration, income declaration, 2042, declaration de revenus, declaration des revenus,
  declaration d impot, declaration impot, declaration fiscale, ma declaration, my declaration, my return, our return,
  file taxes, file my taxes, filing taxes, do my taxes, do taxes, faire mes impots, feuille d impot, a return,
  the return, french return, la declaration, year s return, years return
tax_residence: tax resident, tax residence, tax residency, resident fiscal, residence fiscale, domicile fiscal, foyer fiscal
tax_number: >-
  tax number, tax id, tax identification, tax identifier, tax reference, taxpayer number, fiscal number, fiscal id,
  numero fiscal, num fiscal, identifiant fiscal, identification fiscale, numero d impot, numero impot, tin, nif, spi,
  13 digit, 13 chiffres, code fiscal, taxpayer identification, taxpayer id, tax no, tax code number,
  numero des impots, numero de fiscal, numero pour les impots, numero pour impots, number for tax
tax_account: >-
  tax account, impots account, compte impots, compte fiscal, espace particulier, espace finances publiques,
  impots gouv, tax website, tax site, tax portal, impots website, site des impots, account on impots,
  compte sur impots, account on the tax
income: >-
  income, earn*, salary, salaries, wage, paid by, pays me, revenu, salaire, gagn*, remuneration, royalt*
passive_income: >-
  pension, retraite, dividend*, interest, interets, capital gain, plus value, shares, stock, rsu, 401k, ira, annuity,
  rental income, rent out, rented out, renting out, rent it out, let out, rent from, collect rent, receive rent,
  get rent, revenus locatifs, revenus fonciers, touche des loyers, touche un loyer, percois des loyers,
  recois des loyers, recois un loyer, us social security, letting my, letting our, renting it out, rented it out,
  rent my, rent our, je loue mon, je loue ma, est loue, est louee, mis en location, investment, placement,
  social security checks, superannuation
tax_treaty: >-
  2047, double tax, double taxation, double taxed, double imposition, taxed twice, tax twice, pay twice, treaty,
  convention fiscale, foreign tax credit, worldwide income, revenus mondiaux, impose deux fois, payer deux fois,
  both countries, deux pays, cross border, frontalier*, 1af, 8tk
account: >-
  account, acct, compte, savings, epargne, isa, brokerage, life insurance, assurance vie, nre, nro, tfsa, wallet,
  checking
online_account: >-
  revolut, wise, transferwise, n26, paypal, monzo, starling, bunq, binance, coinbase, kraken, crypto*, bitcoin, etoro,
  degiro, trade republic, robinhood, schwab, vanguard, fidelity, interactive brokers, chase, barclays, wells fargo,
  bank of america, citibank, lloyds, natwest, hdfc, icici, sparkasse
foreign_account_form: 3916, 3916bis, 8uu, fbar
bank: bank, banking, banque, bancaire, bnp, societe generale, credit agricole, lcl, credit mutuel, caisse d epargne
bank_details: rib, iban, bank details, debit card, carte bleue, carte bancaire, chequebook, chequier
right_to_account: droit au compte, right to an account, right to a bank account, banque de france, fatca
french_account: >-
  french bank, french account, french iban, french rib, account in france, account here, local account,
  compte francais, compte en france, compte bancaire francais, banque francaise, iban francais, rib francais
withholding: >-
  withhold*, withheld, at source, a la source, prelevement source, paye rate, pay as you earn, tax rate, tax code,
  neutral rate, default rate, personalised rate, personalized rate, individual rate, taux neutre,
  taux personnalise, taux non personnalise, taux individualise, taux par defaut, taux de prelevement,
  taux d imposition, taux d impot, 2043, acompte
rate: rate, taux, percent*, pourcent*
deduction: >-
  deduct*, taken, takes, taking, take out, comes out, prelev*, retenu*, retire, retient, enleve*, prend, prennent,
  coming out, come out, took, docked, cut from, ponction*
payslip: >-
  payslip, pay slip, paycheck, paycheque, payroll, my pay, each month, every month, monthly, fiche de paie,
  bulletin de paie, bulletin de salaire, ma paie, ma paye, chaque mois, tous les mois
mistake: >-
  mistak*, error, wrong*, incorrect*, typo, forgot*, left out, left off, omit*, accidentally, instead of, correct,
  correcting, correction, amend, amending, amended, fix, erreur, tromp*, oubli*, corrig*, rectifi*, faux, fausse,
  mauvais*, au lieu de, errone*, mal rempli, mal declare, overpaid, overdeclared, reclamation, missed out,
  never claimed, didn t claim, didn t include, didn t declare, should have, too late to change, twice, double counted,
  an extra zero, pas le bon, pas la bonne, en trop, aurais du, a la place de, by accident, par erreur
submitted: submitted, filed, sent, signed, envoye*, depose*, soumis*, validee
cannot_pay: >-
  can t pay, cant pay, cannot pay, can not pay, unable to pay, afford, struggling, no money, broke, hardship,
  don t have the money, dont have the money, not enough money, don t have enough, dont have enough, don t have that,
  more time, pay later, pay late, at once, in one go, peux pas payer, pouvons pas payer, peut pas payer,
  pourrai pas payer, arrive pas a payer, pas pouvoir payer, pas les moyens, pas d argent, pas l argent, pas assez,
  difficultes financieres, difficulte a payer, du mal a payer, impossible de payer, une seule fois, en une fois,
  d un coup, payer plus tard, peux pas regler, more months, extra time, miss the payment, late payment, no savings,
  haven t got the money, short of money, can t cover, can t manage, too big, retard de paiement, pas la somme,
  pas cette somme, trop lourd, trop lourde, a decouvert
instalments: >-
  instalment, installment, payment plan, spread*, split, stagger*, over several months, over a few months,
  pay monthly, in parts, several times, bit by bit, little by little, smaller payments, postpon*, defer*,
  delai de paiement, delai pour payer, echeancier, echelon*, etaler, etalement, plusieurs fois, en 3 fois,
  en trois fois, en 4 fois, petit a petit, mensualite, remise gracieuse, facilites de paiement
debt: >-
  owe, owed, bill, to pay, balance, a payer, solde, dette, facture, majoration, dois de l argent, dois aux, due,
  a regler, me demandent, me demande de payer
occupancy: >-
  occupan*, occupation declaration, declaration d occupation, declaration occupation, declarer l occupation,
  occupie*, occupy*, qui occupe, biens immobiliers, gmbi, who lives, who is living, who s living, qui habite,
  qui vit, qui y habite, qui y vit, 1208, taxe d habitation, taxe habitation
second_home: >-
  second home, holiday home, holiday house, vacation home, pied a terre, residence secondaire, maison secondaire,
  maison de vacances, vacant, empty, inoccupe*, my tenant, new tenant, mon locataire, mes locataires,
  nouveau locataire, de locataire
business: >-
  business, own company, small company, entreprise, activite, client, customer, invoic*, factur*, sell*, vendre,
  vends, consult*, lesson, tutor*, donner des cours, etsy, uber, deliveroo, livreur, upwork, fiverr, my services,
  get paid, charge for, charge people, bill them, bill clients, bill companies, coach*, photograph*, translat*,
  commission, gig, prestataire, mission
self_employment: >-
  freelanc*, free lance, self employed, self employment, sole trader, sole proprietor, micro entreprise, auto entreprise,
  microentrepr*, autoentrepr*, micro enterprise, micro business, entrepreneur, independant*, independent,
  contractor, siret, siren, urssaf, inpi, a mon compte, mon propre compte, for myself, own boss, own business,
  side hustle, side business, side gig, on the side, acre, invoic*, facturer, guichet unique, chiffre d affaires
tax_notice: tax notice, tax assessment, avis d impot, avis d imposition, avis impot, my avis, mon avis
tax_credit: >-
  tax credit, tax relief, tax deduction, donation, childcare cost, work expenses, credit d impot, reduction d impot,
  frais reels, frais de garde, mes dons
