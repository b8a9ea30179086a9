visa: visa, vls, vlsts, long stay, long sejour, viza
permit: >-
  residence permit, residency permit, resident permit, residence card, residency card, resident card, residency,
  permit, titre de sejour, titre sejour, carte de sejour, carte sejour, permis de sejour, permis de residence,
  carte de resident, titre, sejour, tds, passeport talent, talent passport, carte talent, blue card, recepisse,
  pluriannuel*, multi year, attestation de prolongation, certificat de residence
immigration_office: prefecture, anef, immigration, etrangers en france
validate: validat*, valider, valide, validee, activat*, activer, confirm*
visa_validation: ofii, vls ts, vlsts, ofi
visa_formality: >-
  sticker, vignette, stamp, timbre, three months, 3 months, trois mois, 3 mois, 90 days, tax stamp, timbre fiscal,
  visa tax, date of entry, date d entree
passport: passport, passeport
address: >-
  address, adresse, domicile, my post, my mail, mon courrier, redirect*, reexpedi*, live somewhere else,
  habite ailleurs
move: >-
  moved, moving, move, demenag*, emmenag*, new flat, new apartment, new place, new address, old address,
  nouvel appartement, nouvel appart, nouveau logement, nouvelle adresse, ancienne adresse, changed flat,
  changed apartment, change d appartement, change de ville, change de logement, change de maison, don t live,
  no longer live, habite plus, changed city, changed house, new house, new home, another city, autre ville,
  habite maintenant, now live, relocating within, left our, left my flat, quitte mon appart*, quitte mon logement
health_cover: >-
  health insurance, health cover, health coverage, healthcare, health care, health system, medical insurance,
  medical cover, medical coverage, public health, social security, securite sociale, secu, assurance maladie,
  assurance sante, couverture maladie, couverture sante, couverture sociale, couverture medicale, cpam, ameli,
  ameli account, compte ameli, puma, s1106, s1, ehic, ghic, nhs, ssn, attestation de droits, ouverture des droits,
  ouvrir mes droits, medical system, french system, travel insurance, travel policy, private insurance,
  expat insurance, assurance privee, assurance voyage, medical bill, medical cost, frais medicaux, frais de sante,
  securite social, mutuelle
insured: insur*, cover, covered, coverage, assurance, assure*, couvert*
medical_care: >-
  health, medic*, hospital*, sick, ill, pharmac*, prescription, dentist*, pregnan*, treatment, diabet*, sante,
  hopital, malad*, soin, soigner, ordonnance, enceinte, pediatr*, paediatr*, insulin, chemist, clinic, surgery, x ray,
  blood test, emergency room, urgences, checkup, asthma
refund: >-
  reimburs*, refund*, money back, paid back, full price, out of pocket, rembours*, prise en charge, pris en charge,
  get that back, get it back, get some back, claim back, get back
carte_vitale: >-
  vitale, vital, green card, health card, health insurance card, social security card, medical card, carte verte,
  carte de sante, carte sante, carte de secu, carte de securite sociale, carte d assurance maladie,
  green plastic card, green health card
care_sheet: feuille de soins, brown form, brown paper, paper claim
doctor: doctor, gp, physician, dr, medecin, docteur, generaliste, general practitioner, toubib
primary_doctor: >-
  traitant, primary doctor, primary care, family doctor, main doctor, regular doctor, treating doctor,
  attending physician, referring doctor, medecin de famille, medecin referent, medecin principal,
  parcours de soins, care pathway, s3704
specialist: specialist*, dermato*, cardiolog*, referral, less, moins, mal rembourse
attach: add, adding, added, attach*, link*, put, includ*, under my, under mine, on mine, ajout*, rajout*, mettre, dependent
beneficiary: rattach*, ayant droit, s3705, beneficiary, beneficiaries
benefit_office: caf, msa, allocataire, caf account, compte caf
benefit: >-
  benefit, allowance, subsid*, financial help, financial support, financial aid, assistance, support, aid, grant,
  entitled, eligib*, government, the state, money for, money from, any money, get money, give money, help with,
  help paying, help to pay, help pay, help for, any help, payments for, alloc*, aide, prestation, subvention, droit a,
  argent pour, de l argent, coup de pouce, l etat, a month for, anything for, quelque chose pour, claim something
housing_aid: >-
  apl, als, alf, housing aid, housing benefit, housing allowance, housing assistance, housing subsidy, housing help,
  housing support, aide au logement, aide logement, aide personnalisee, allocation logement,
  allocation de logement, attestation de loyer, rent certificate
family_allowance: >-
  child benefit, child allowance, family allowance, family benefit, allocations familiales, prestations familiales,
  kindergeld, paje, prime de naissance, prime a la naissance, birth grant, allocation de rentree, complement familial
family: family, families, famille, parent, mother, mum, mom, mere, maman
rent: rent, loyer
expensive: expensive, too high, half my, half of my, low income, small salary, cher, chere, trop eleve, petit salaire
home: >-
  flat, apartment, apt, studio, house, housing, accommodation, room, property, properties, cottage, farmhouse,
  place to live, a place, flatshare, appart*, logement, maison, chambre, coloc*, crous, t2, t3, immobilier
rental: >-
  to rent, renting, rental, rent a, rent an, lease, tenancy, viewing, louer, location, bail, visite, candidature,
  listing, annonce, leboncoin, seloger
search: looking for, look for, find*, search*, hunting, cherch*, recherch*, trouv*, found, apply for a, applying for
rental_file: >-
  guarantor, garant, visale, garantme, dossierfacile, dossier facile, dossier de location, dossier location,
  dossier locataire, dossier locatif, rental application, rental file, rental dossier, tenant file, cosigner,
  co signer, caution solidaire, times the rent, fois le loyer, 3x the rent, my dossier, our dossier, a dossier
landlord: >-
  landlord, landlady, letting agent, estate agent, agency, agencies, the owner, proprietaire, proprio, bailleur,
  agence, syndic
school: >-
  school*, kindergarten, preschool, education, class, grade, ecole, scolar*, scolaire, maternelle, primaire, college,
  lycee, classe, rentree, cp, ce1, ce2, cm1, cm2, casnav, upe2a, cantine, primary, elementary, nursery school,
  teacher, maitresse
licence: >-
  licence, license, permis, permis de conduire, driving permit, driver permit, driver s permit, driving school,
  auto ecole, driving test, dvla, dmv
drive: drive, driving, driver, conduire, conduis, conduite, rouler
vehicle: >-
  car, vehicle, van, campervan, motorhome, motorbike, motorcycle, scooter, truck, voiture, vehicule, moto, bagnole,
  camping car, camionnette, bmw, audi, volkswagen, vw, golf, toyota, tesla, peugeot, renault, clio, volvo, mercedes,
  ford, fiat, honda, nissan, skoda, citroen, dacia, hyundai, kia, vespa, harley, suv, camper, caravan*
import: >-
  import, imported, importing, importer, importe, importee, importation, brought, bring*, shipped, drove, amen,
  amene*, ramen*, apport*, second hand, secondhand, used, occasion, venu avec, venue avec, shipping, ship
vehicle_papers: >-
  carte grise, grey card, gray card, immatricul*, plate, licence plate, license plate, number plate, plaque, quitus,
  quitus fiscal, registration certificate, certificate of conformity, certificat de conformite, certificat de cession,
  controle technique, logbook, v5c, 13750, road legal, homologation, malus, re register, certificat d immatriculation
fine: fine, fined, ticket, penalty, amende, pv
traffic_offence: >-
  speeding, speed, too fast, over the limit, km h, kmh, radar, flash*, red light, parking, parked, bus lane, antai,
  contravention, vitesse, trop vite, feu rouge, stationnement, mal gare, infraction, traffic, windscreen, windshield,
  pare brise, fps, amende forfaitaire, amende majoree, verbalis*, who was driving, le conducteur, points, au volant,
  at the wheel, while driving, pulled over, pulled me over, seat belt, seatbelt, ceinture, stop sign, camera,
  motorway, highway, autoroute, gendarme*, retrait de points, roulais, was doing, mph, speed limit,
  limitation de vitesse, photo of my car
no_cover: >-
  no social security, no secu, t have a social security, without a social security, not registered with cpam,
  pas de numero de secu, pas de numero de securite, pas de secu, pas de securite sociale, pas encore de numero,
  uninsured, no insurance, no health insurance, not insured
