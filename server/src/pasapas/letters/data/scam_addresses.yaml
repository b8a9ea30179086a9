# Web and mail addresses that imitate an office.

# Registered domains. Every subdomain of gouv.fr is official too.
official_domain:
  - ameli\.fr
  - assurance-maladie\.fr
  - cnamts\.fr
  - caf\.fr
  - cnaf\.fr
  - cnafmail\.fr
  - urssaf\.fr
  - ofii\.fr
  - france-travail\.fr
  - pole-emploi\.fr
  - service-public\.fr
  - antai\.fr
  - msa\.fr
  - monespacesante\.fr
  - (france-travail|pole-emploi)\.(net|org)
  - (caf|cpam|urssaf)-\d{2,3}\.fr
  - \w{3,20}gouv\.fr
  - justice\.fr
  - net-entreprises\.fr

# A part of an address that suggests an office.
imitated_name:
  - gouv
  - caf
  - cpam
  - ants
  - anef
  - ofii
  - dgfip
  - cpf
  - secu
  - fisc
  - fiscal
  - vitale
  - assurance-maladie
  - securite-sociale
  - france-travail
  - pole-emploi
  - prefectures?
  - titres?-(de-)?sejour
  - crit-air
  - finances-publiques
  - tresor-public
  - service-public
  - france-connect
  - vignettes?
  - officiel(le)?s?
  - cartes?-grises?
  - naturalisation
  - <word>?ameli<not_before e|or><word>?
  - <word>?antai<not_before n|s><word>?
  - <word>?(impot|urssaf|amende|cartevitale|critair)*
  - <not_after taxe->sejour

# A provider with which anyone can open a mailbox.
webmail_domain:
  - gmail
  - outlook
  - hotmail
  - yahoo
  - proton(mail)?
  - gmx
  - aol
  - icloud
  - yandex
  - ^mail(?=\.com)

# Before an address: it is the reader's own.
readers_address:
  - votre (adresse|courriel|e-mail|mail|messagerie)
  - (envoyee?|adressee?) a

# In the sentence: the address is used to take money or credentials.
money_request:
  - (regl|pay|vers|acquitt|regularis)(ez|er)
  - paiement
  - reglement
  - bancaires?
  - remboursement
  - identifi(ez|ants)

# The name of a webmail account that poses as the police or a court.
imitated_mailbox:
  - (europol|interpol)
  - (tribunal|parquet|procureur)
  - police(?![.-]municipale)
  - (gendarmerie|brigade)
