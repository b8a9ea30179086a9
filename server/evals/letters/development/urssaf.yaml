# Fictional, model-labelled letters, written without sight of the extractor.
- id: urssaf_01
  text: |
    Urssaf
    Au service de notre protection sociale
    Urssaf Pays de la Loire
    Mme Hannah WEISSMAN
    7 rue des Ardoisiers
    49800 TRELAZE
    SIRET 000 418 772 00014
    Le 6 janvier 2027
    Objet : votre première déclaration
    Madame,
    Vous êtes auto-entrepreneur depuis le 15 juillet 2026.
    Votre chiffre d'affaires du 15/07/2026 au 31/12/2026
    est à déclarer au plus tard le 1er février 2027,
    même s'il est nul, sur autoentrepreneur.urssaf.fr.
    Échéances suivantes : 30 avril 2027, 2 août 2027.
    Cordialement,
    Votre conseiller Urssaf
  sender_type: urssaf
  letter_date: 2027-01-06
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false

- id: urssaf_02
  text: |
    URSSAF ILE-DE-FRANCE
    93518 M0NTREUIL CEDEX
    Recommande avec avis de reception
    MISE EN DEMEURE
    Le l7 mars 2027
    M. Tariq MAHMOOD
    22 rue des Plaines, 95200 SARCELLES
    Motif : absence de versement
    Periode : 4e trimestre 2026, exigible le 01/02/2027
    Cotisations 1 26O,00
    Majorations de retard 63,00
    Versements 0,00
    Total a payer 1 323,00 €
    Versements pris en compte jusqu'au 12/03/2027.
    Vous etes mis en demeure de regler cette somme dans le
    delai d'un mois a compter de la reception. A defaut,
    une contrainte sera signifiee par commissaire de justice.
    Recours amiable possible dans les deux mois.
    Le directeur
  sender_type: urssaf
  letter_date: 2027-03-17
  deadline: 2027-04-17
  amount: {eur: 1323.00, direction: due}
  is_scam: false
  is_serious: false

- id: urssaf_03
  text: |
    Urssaf Bretagne
    Notification d'affiliation
    M. Callum FRASER
    1 venelle du Goémon
    29100 DOUARNENEZ
    Rennes, le 9 septembre 2026
    Monsieur,
    Votre micro-entreprise est affiliée à compter du
    1er septembre 2026. Activité : traduction.
    Périodicité choisie : trimestrielle.
    Nous vous écrirons avant votre première déclaration.
    Soyez vigilant : des sociétés privées envoient aux
    créateurs des bulletins d'inscription à un « registre »
    ou à un annuaire, qui ressemblent à des factures.
    Ces offres sont facultatives. Ne les payez pas.
    L'immatriculation est gratuite.
    Le directeur régional
    www.urssaf.fr
  sender_type: urssaf
  letter_date: 2026-09-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: urssaf_04
  text: |
    URSSAF RHÔNE-ALPES
    Compte 827 0000 2184 4410
    Madame Ioana DUMITRU
    35 avenue des Noyers
    26000 VALENCE
    À Vénissieux, le 27 mai 2027
    Accord de délai de paiement
    Madame,
    Nous vous accordons un échéancier pour vos cotisations,
    dont le montant s'élève à 2 070,00 €.
    Vous réglerez par virement :
    690,00 € le 15 juin 2027
    690,00 € le 15 juillet 2027
    690,00 € le 16 août 2027
    Cet accord, qui répond à votre demande du 20 mai,
    suppose le paiement des cotisations courantes.
    Votre gestionnaire
  sender_type: urssaf
  letter_date: 2027-05-27
  deadline: 2027-06-15
  amount: {eur: 2070.00, direction: due}
  is_scam: false
  is_serious: false

- id: urssaf_05
  text: |
    Urssaf Aquitaine
    Service comptabi1ite
    M. Joao Pedro TEIXEIRA
    l0 rue des Chocolatiers
    641OO BAYONNE
    Le 26/1l/2026
    Objet : compte crediteur
    Monsieur,
    Vous avez corrige le 9 novembre 2026 votre chiffre
    d'affaires du 3e trimestre, ramene a 4 150 €.
    Votre compte presente un excedent de 174,00 € en
    votre faveur.
    Nous le virerons sous dix jours sur le compte
    bancaire que vous avez deja enregistre.
    Aucune demarche n'est necessaire.
    Le directeur comptable
  sender_type: urssaf
  letter_date: 2026-11-26
  deadline: null
  amount: {eur: 174.00, direction: refund}
  is_scam: false
  is_serious: false

- id: urssaf_06
  text: |
    autoentrepreneur.urssaf.fr
    Urssaf Languedoc-Roussillon
    Récapitulatif de déclaration
    Document édité le 12/04/2027
    Mme Noor AL-KHATIB
    4 placette des Arceaux Bleus
    34200 SETE
    Période : du 01/01/2027 au 31/03/2027
    Déclaration reçue le 11/04/2027
    Chiffre d'affaires déclaré : 3 500 €
    Taux appliqué : 21,20 %
    Montant dû : 742 €
    Date d'exigibilité : 30/04/2027
    Aucun paiement n'est enregistré à ce jour.
    Il vous reste à payer en ligne pour éviter
    des majorations de retard.
  sender_type: urssaf
  letter_date: 2027-04-12
  deadline: 2027-04-30
  amount: {eur: 742.00, direction: due}
  is_scam: false
  is_serious: false

- id: urssaf_07
  text: |
    Urssaf Normandie
    Monsieur Idriss MAHAMAT
    53 quai des Morutiers
    76600 LE HAVRE
    Rouen, le 10 février 2027
    Objet : demande d'Acre
    Monsieur,
    Cette aide devait être demandée dans les 60 jours
    suivant votre début d'activité du 5 octobre 2026.
    Votre formulaire, reçu le 25 janvier 2027, est tardif.
    Nous avons le regret de rejeter votre demande.
    Il vous est possible de saisir la commission de recours
    amiable, sous peine de forclusion, dans un délai de deux
    mois à réception de cette décision.
    Le responsable de secteur
  sender_type: urssaf
  letter_date: 2027-02-10
  deadline: 2027-04-10
  amount: null
  is_scam: false
  is_serious: false

- id: urssaf_08
  text: |
    URSSAF Pr0vence-Alpes-Cote d'Azur
    Gestion des comptes
    M. Levan BERIDZE
    29 rue des Remparts Vieux
    84OOO AVIGNON
    Marseille, le 5 aout 2027
    Monsieur,
    Une plateforme de livraison nous a transmis vos
    recettes du ler janvier au 31 decembre 2026.
    Elles different de vos declarations.
    Merci de deposer votre livre des recettes dans la
    messagerie de votre espace sur urssaf.fr.
    Reponse attendue avant le : 27.O8.2027
    Vous beneficiez du droit a l'erreur institue par
    la loi du 10 aout 2018.
    Votre conseillere
  sender_type: urssaf
  letter_date: 2027-08-05
  deadline: 2027-08-27
  amount: null
  is_scam: false
  is_serious: false

- id: urssaf_09
  text: |
    Urssaf Centre-Val de Loire
    ATTESTATION FISCALE 2025
    Régime micro-social
    Délivrée le 15 octobre 2026
    Mme Yuki TANABE
    6 levée des Saules
    41000 BLOIS
    Code de sécurité : K7T2-QQ41-ZB90
    Madame,
    Nous attestons que vous avez déclaré, pour la période
    du 1er janvier au 31 décembre 2025, un chiffre
    d'affaires total de 18 640 €.
    Vous êtes à jour de vos obligations au 30/09/2026.
    Ce document n'est pas un appel de cotisations.
    La directrice
  sender_type: urssaf
  letter_date: 2026-10-15
  deadline: null
  amount: {eur: 18640.00, direction: info}
  is_scam: false
  is_serious: false

- id: urssaf_10
  text: |
    Cesu, un service des Urssaf
    Urssaf service Cesu
    N° employeur : Z 448 120 977
    Mme Margaret ELLWOOD
    Le Vieux Pressoir
    16500 CONFOLENS
    Saint-Étienne, le 20 septembre 2027
    Madame,
    Votre banque a rejeté notre prélèvement du
    31 août 2027, relatif au salaire net de 144,00 €
    déclaré pour juin.
    Nous vous demandons de régler les cotisations,
    soit 96€48, sous dix jours.
    Vous pouvez payer par carte bancaire depuis votre
    compte sur www.cesu.urssaf.fr.
    Pensez à y vérifier vos coordonnées bancaires.
    Le service recouvrement
  sender_type: urssaf
  letter_date: 2027-09-20
  deadline: 2027-09-30
  amount: {eur: 96.48, direction: due}
  is_scam: false
  is_serious: false
