# Fictional, model-labelled letters, written without sight of the extractor.
- id: caf_01
  text: |
    ALLOCATIONS FAMILIALES
    Caf de la Haute-Garonne
    N° allocataire : 2841937 K
    MME DIALLO MARIAMA
    APT 32 - 11 RUE DES BRIQUETIERS
    31200 TOULOUSE
    Le 6 octobre 2026
    Madame,
    Vous avez demandé une aide au logement le 14 septembre
    2026. Pour étudier vos droits, il nous manque :
    - la copie recto verso de votre titre de séjour
    - l'attestation de loyer remplie par votre bailleur
    - votre avis d'impôt, si vous en avez un
    Ces documents doivent nous parvenir au plus tard le 27
    octobre 2026. Sans réponse, votre demande sera classée.
    Votre caisse d'Allocations familiales
    caf.fr, rubrique Mon Compte
    La loi 78-17 du 6 janvier 1978 vous garantit un droit
    d'accès aux données qui vous concernent.
  sender_type: caf
  letter_date: 2026-10-06
  deadline: 2026-10-27
  amount: null
  is_scam: false
  is_serious: false

- id: caf_02
  text: |
    Caf du Bas-Rhin
    Notification de droits
    Dossier 1190452
    M. Mateusz WRONA
    25 rue du Houblon
    67300 SCHILTIGHEIM
    Le 09/02/2027
    Monsieur,
    Nous avons étudié votre demande du 12/01/2027.
    Pour un loyer de 540,00 €, vous avez droit à l'aide
    personnalisée au logement à partir du 1er février 2027.
    Vous recevrez 231,00 € par mois.
    Le premier paiement aura lieu le 5 mars 2027.
    Pensez à nous signaler tout changement de situation.
    Votre caisse d'Allocations familiales
    En cas de désaccord, vous avez deux mois à compter de
    la réception de ce courrier pour saisir la commission
    de recours amiable.
  sender_type: caf
  letter_date: 2027-02-09
  deadline: null
  amount: {eur: 231.00, direction: refund}
  is_scam: false
  is_serious: false

- id: caf_03
  text: |
    CAISSE D'ALL0CATIONS FAMILIALES
    DES BOUCHES-DU-RHONE
    Service recouvrement
    Mme Nour HADDAD
    l2 traverse des Calanques
    13OO9 MARSEILLE
    Marseille, le 17 novembre 2O26
    Notification de dette - creance IN4 001
    Madame,
    Vous travaillez depuis le ler juin 2026. Nous avons
    recalcule vos droits du 01/07/2026 au 30/09/2026.
    Vous avez recu 1 023,00 € alors que vous aviez
    droit a 338,49 €.
    Vous nous devez 684,51 €.
    Merci de nous rembourser sous 20 jours, par carte
    depuis votre espace sur caf.fr ou par virement.
    Vous pouvez contester dans un delai de deux mois
    ou demander une remise de dette.
    Le directeur comptable et financier
  sender_type: caf
  letter_date: 2026-11-17
  deadline: 2026-12-07
  amount: {eur: 684.51, direction: due}
  is_scam: false
  is_serious: false

- id: caf_04
  text: |
    Caf de l'Hérault
    N° 3308714 B
    Monsieur Wei ZHANG
    Résidence Les Garrigues, studio 214
    34090 MONTPELLIER
    Le 12 janvier 2027
    Objet : votre demande d'aide au logement
    Monsieur,
    Nous ne pouvons pas donner une suite favorable à
    votre demande du 20 novembre 2026.
    Depuis le 1er juillet 2026, les étudiants dans votre
    situation doivent être boursiers sur critères sociaux,
    salariés ou alternants.
    Vous pouvez contester ce refus dans les deux mois
    qui suivent la réception de cette lettre, en écrivant
    à la commission de recours amiable.
    La directrice
  sender_type: caf
  letter_date: 2027-01-12
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false

- id: caf_05
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Nord - service controle
    M. et Mme TESFAYE
    7 cour des Dentellieres
    592OO TOURCOING
    Lille, le 22 mars 2027
    AVIS DE PASSAGE
    Madame, Monsieur,
    Je n'ai pas pu vous rencontrer le 16 mars 2027.
    Je me presenterai de nouveau a votre domicile le
    jeudi O8 avril 2027 entre 9h et l2h.
    Votre presence est indispensable.
    Preparez vos passeports, les certificats de scolarite
    et vos releves bancaires depuis le ler janvier 2026.
    En cas d'empechement : 03 53 01 44 18
    P. Delannoy, controleur assermente
    Article L. 114-10 du code de la securite sociale
  sender_type: caf
  letter_date: 2027-03-22
  deadline: 2027-04-08
  amount: null
  is_scam: false
  is_serious: false

- id: caf_06
  text: |
    Caf de Loire-Atlantique
    ATTESTATION DE PAIEMENT
    Éditée le 03/12/2026
    Mme Ana Paula SOARES
    30 rue des Chalands
    44400 REZE
    Le directeur certifie que Mme SOARES,
    née le 18/02/1988, a perçu pour novembre 2026 :
    Allocation de logement 315,00 €
    Allocations familiales 152,92 €
    Soit un total de 467,92 €
    Enfants pris en compte :
    Tiago, né le 09/05/2016
    Inês, née le 27/10/2019
    Attestation délivrée pour information, compte tenu
    des éléments connus à ce jour, pour faire valoir
    ce que de droit.
  sender_type: caf
  letter_date: 2026-12-03
  deadline: null
  amount: {eur: 467.92, direction: info}
  is_scam: false
  is_serious: false

- id: caf_07
  text: |
    caf.fr
    Caisse d'allocations familiales du Loiret
    Prime d'activité
    M. Ibrahim SYLLA
    16 rue des Vinaigriers
    45000 ORLEANS
    02/04/2027
    Monsieur,
    Votre déclaration de ressources pour la période
    du 01/12/2026 au 28/02/2027 est préremplie.
    Vous avez jusqu'au 25/04/27 pour la vérifier et la
    valider dans l'application Caf - Mon Compte.
    Sinon, le paiement prévu le 05/05/2027 ne pourra pas
    être effectué.
    Vérifiez aussi les sommes versées par France Travail
    et par l'Assurance Maladie.
    Votre Caf
  sender_type: caf
  letter_date: 2027-04-02
  deadline: 2027-04-25
  amount: null
  is_scam: false
  is_serious: false

- id: caf_08
  text: |
    Caf de Seine-Saint-Denis
    Agence comptable
    Ref : 7745120 / IM4-2
    Madame Rukhsana BEGUM
    58 avenue des Maraichers
    93120 LA C0URNEUVE
    Le l8 mai 2027
    Madame,
    Nous acceptons votre proposition du 4 mai 2027.
    Votre dette, d'un montant total de 9OO,00 €, sera
    reglee en 12 mensualites de 75,00 €.
    Vous devrez effectuer le premier versement le
    5 juin 2027, puis le 5 de chaque mois, le dernier
    intervenant le 5 mai 2028.
    Reglez par virement en rappelant votre reference.
    En cas d'impaye, le solde sera exigible.
    Le service recouvrement
  sender_type: caf
  letter_date: 2027-05-18
  deadline: 2027-06-05
  amount: {eur: 900.00, direction: due}
  is_scam: false
  is_serious: false

- id: caf_09
  text: |
    Caisse d'Allocations familiales de la Gironde
    Allocataire 5521083
    Monsieur Davit GELASHVILI
    4 rue des Gabarres
    33150 CENON
    Bordeaux, le 21 sept. 2026
    Monsieur,
    Nous vous avions demandé votre titre de séjour avant
    le 31 août 2026. Nous l'avons bien reçu : il est
    valable jusqu'au 14 juillet 2027.
    Vos droits sont rétablis de mai à août 2026,
    à raison de 285,60 € par mois.
    Un rappel de 1 142,40 € sera viré sur votre compte
    sous 5 jours.
    Votre dossier est à jour.
    Votre Caf
    Voies de recours : commission de recours amiable,
    dans un délai de deux mois.
  sender_type: caf
  letter_date: 2026-09-21
  deadline: null
  amount: {eur: 1142.40, direction: refund}
  is_scam: false
  is_serious: false

- id: caf_10
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Puy-de-Dôme
    Madame Yesenia QUISPE
    21 rue de la Pouzzolane
    63000 CLERMONT-FERRAND
    Clermont-Ferrand, le 7 juin
    2027
    Objet : enfants nés à l'étranger
    Madame,
    Vous avez déclaré l'arrivée le 24 avril 2027 de
    Mateo, né le 3 mars 2015, et de Luz, née le 30 juin 2018.
    Veuillez nous retourner sous quinzaine le certificat
    médical remis par l'OFII pour chacun d'eux, avec
    leur acte de naissance traduit.
    Nous répondrons dans le mois qui suit votre envoi.
    Votre technicien conseil
    Article D. 512-2 du code de la sécurité sociale
  sender_type: caf
  letter_date: 2027-06-07
  deadline: 2027-06-22
  amount: null
  is_scam: false
  is_serious: false

- id: caf_11
  text: |
    Caf du Val-de-Marne
    Information à tous nos allocataires
    M. Sergiu MUNTEANU
    9 allée des Lilas Blancs
    94400 VITRY-SUR-SEINE
    Créteil, le 24 novembre 2026
    ATTENTION AUX FAUX MESSAGES
    Monsieur,
    Des escrocs écrivent en notre nom : « Une prime vous
    attend, confirmez votre carte bancaire sous 48 heures ».
    D'autres sites facturent des frais de dossier.
    Toutes les démarches auprès de la Caf sont gratuites.
    Nous ne demandons jamais votre mot de passe
    ni le cryptogramme de votre carte.
    Notre seul site est www.caf.fr.
    Un SMS suspect se signale au 33700.
    La direction
  sender_type: caf
  letter_date: 2026-11-24
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: caf_12
  text: |
    Caf de l'lsere
    N° allocataire 4O17726
    Mme Farida AMIRI
    13 place des Gantiers
    38130 ECHIROLLES
    Le 26/O1/2027
    Objet : votre titre de sejour
    Madame,
    Le titre enregistre dans votre dossier, delivre
    le 15/03/2026, expire le 14/03/2027.
    Pour eviter l'arret de vos prestations, transmettez
    votre nouveau titre ou l'attestation de la prefecture
    avant le 28/O2/2O27.
    Une photo lisible suffit, depuis Mon Compte.
    Si vous l'avez deja fait, ignorez ce courrier.
    Votre caisse d'Allocations familiales
  sender_type: caf
  letter_date: 2027-01-26
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false

- id: caf_13
  text: |
    Caisse d'allocations familiales du Finistère
    Dossier n° 0876215
    M. Oumar BA
    2 rampe des Cordiers
    29200 BREST
    Brest, le 4 mars 2027
    Objet : modalités de remboursement
    Monsieur,
    Le 19 février 2027, vous avez reconnu le trop-perçu
    notifié le 28 janvier et choisi la retenue sur prestations.
    Vous restez redevable de 318,00 €.
    Nous retiendrons automatiquement 53,00 € par mois sur
    vos allocations à partir du 5 avril 2027.
    Vous n'avez rien à faire et aucun règlement
    à nous envoyer.
    Le service comptable
  sender_type: caf
  letter_date: 2027-03-04
  deadline: null
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false

- id: caf_14
  text: |
    Caf de Maine-et-Loire
    Pôle travail social
    Madame Halyna BONDAR
    17 rue du 8 Mai 1945
    49100 ANGERS
    Angers, le jeudi 27 août 2026
    Madame,
    Vous nous avez signalé votre séparation en date du
    10 juillet 2026. Pour faire le point sur vos droits,
    je vous attends :
    Date : lundi 14 septembre 2026
    Heure : 14 h 15
    Lieu : permanence Caf, mairie de quartier,
    3 place du 11 Novembre
    Un interprète sera présent.
    S. Guérineau
    Assistante de service social
  sender_type: caf
  letter_date: 2026-08-27
  deadline: 2026-09-14
  amount: null
  is_scam: false
  is_serious: false

- id: caf_15
  text: |
    ALLOCATI0NS FAMILIALES
    Caf de la Moselle
    M. Arben KRASNIQI
    44 rue des Mirabelliers
    57O70 METZ
    Metz, le 2 septembre 2026
    Objet : allocation de rentree scolaire
    Monsieur,
    Votre fille Drita, nee le l2 avril 2010, a eu 16 ans.
    Pour que nous puissions etudier ce droit, vous devez
    confirmer qu'elle est toujours scolarisee ou en
    apprentissage pour l'annee 2026-2027.
    Faites cette declaration dans un delai d'un
    mois a compter de la date de ce courrier.
    Inutile de vous deplacer.
    Votre Caf
    Reglement (UE) 2016/679 du 27 avril 2016
  sender_type: caf
  letter_date: 2026-09-02
  deadline: 2026-10-02
  amount: null
  is_scam: false
  is_serious: false

- id: caf_16
  text: |
    Caf de la Côte-d'Or
    Nouveau numéro allocataire : 6620148
    Mme Min-seo HAN
    5 ruelle des Cassis
    21200 BEAUNE
    Le 15 juillet 2027
    Bienvenue dans votre nouvelle Caf
    Madame,
    Après votre déménagement du 12 juin 2027, la Caf de
    Paris nous a transmis votre dossier le 6 juillet.
    Il est complet. Nous en terminerons l'examen au plus
    tard le 20 août 2027.
    Il est inutile de nous appeler ou de renvoyer vos pièces.
    Votre mot de passe reste le même.
    Cordialement,
    Votre caisse d'Allocations familiales
  sender_type: caf
  letter_date: 2027-07-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: caf_17
  text: |
    Caf du Var
    Commission de recours amiable
    M. Youssef EL IDRISSI
    36 chemin des Oursins
    83500 LA SEYNE-SUR-MER
    Toulon, le 13 septembre 2027
    Objet : remise partielle de dette
    Monsieur,
    La commission réunie le 7 septembre 2027 a examiné
    votre demande du 21 juin 2027.
    Dette initiale : 1 611,00 €
    Remise accordée : 1 208,25 €
    Solde à rembourser : 402,75 €
    Votre règlement est attendu pour le 11 octobre 2027.
    Cette décision peut être contestée devant le tribunal
    administratif de Toulon dans un délai de deux mois.
    Le secrétariat de la commission
  sender_type: caf
  letter_date: 2027-09-13
  deadline: 2027-10-11
  amount: {eur: 402.75, direction: due}
  is_scam: false
  is_serious: false
