# A clause that holds `background` describes what is settled or excluded, unless it also holds `pending`.
background: >-
  already, deja, is done, are done, all done, is sorted, sorted out, all sorted, is fine, is ok, went fine,
  taken care of, no problem with, c est fait, est fait, est faite, c est bon, est regle, pas de probleme, not asking,
  not about, don t need, dont need, do not need, not looking for, not interested, not talking about, pas besoin,
  parle pas de, cherche pas, demande pas
pending: not yet, pas encore, mistak*, wrong*, forgot*, erreur, oubli*, expir*, refus*, how, comment
request: >-
  how, what, where, which, can i, can we, do i, do we, should, must, need, want, would like, now, comment, quoi,
  quel, quelle, est ce, dois, faut, puis je, besoin, veux, voudrais, souhaite, aimerais, maintenant
hedge: >-
  i am not sure, i m not sure, i am not certain, i m not certain, i am unsure, i m unsure, i don t know,
  i do not know, i cannot confirm, i can t confirm, i cannot be sure, i can t be sure, je ne suis pas sur,
  je ne suis pas sure, je ne suis pas certain, je ne suis pas certaine, je ne sais pas, je ne peux pas confirmer
generic: >-
  help*, question, problem*, issue, paper*, document, form, letter, admin*, bureaucra*, stuff, confus*, understand,
  start*, begin, first, next, advice, information, info, france, french, new, everything, overwhelm*, urgent*, idea,
  good morning, good evening, received, official, stuck, lost, totally, completely, many, office, sort, mail, aide*,
  papier, demarche, formulaire, lettre, courrier, dossier, compr*, commenc*, francais*, rien, recu, perdu*, souci,
  chose, quelque, truc, renseignement, nouveau, nouvelle, complique*, trop, arriv*, moved, great, perfect, super,
  parfait, card, carte, appointment, rendez, rdv, attestation, certificate, regist*, demand*, apply, application,
  online, ligne, replied, reply, reponse, friend, ami, right, come, back, number, numero, deadline, late, cost*, file,
  send, envoyer, fill, remplir, procedure, process, step, etape, here, today, anybody, somebody, everyone, lot, bit,
  way, website, missing, manque, test, good, morning, evening, madame, monsieur, done
ask_cost: how much, cost*, price, fee, is it free, have to pay, combien, cout*, prix, tarif, frais, gratuit*, payant*
ask_deadline: >-
  deadline, due date, time limit, too late, how long do i have, how much time, date limite, delai, echeance,
  trop tard, combien de temps ai je, when is, when s, when do, when should, when must, when can, by when, until when,
  c est quand, quand dois, quand faut, quand est, pour quand, jusqu a quand, avant quand, quand faire
ask_documents: >-
  document, papers, to bring, i bring, to provide, to prepare, checklist, papiers, piece, justificatif, fournir
ask_next_step: >-
  next, what now, now what, where do i start, how do i start, where to start, first step, what do i do now,
  ensuite, prochaine etape, etape suivante, la suite, et maintenant, et apres, ou commencer, premiere etape
ask_office: >-
  which office, what office, where do i send, where do i go, where do i apply, where to send, where should i send,
  which website, who do i contact, ou envoyer, ou deposer, ou aller, quel site, quel bureau, qui contacter
ask_eligibility: eligib*, qualify, who is it for, apply to me, am i concerned, concerne*, y ai droit, ai je droit, pour qui
ask_outcome: >-
  what happens, after i send, after i submit, after sending, after submitting, how long does, how long will,
  que se passe, apres l envoi, combien de temps
ask_silence: >-
  no answer, no reply, no response, no news, heard nothing, heard back, still waiting, nothing came, pas de reponse,
  aucune reponse, sans reponse, pas de nouvelles, aucune nouvelle, rien recu, attends toujours, t answered, t replied,
  not answered, not replied, pas repondu, chase
ask_mistakes: common mistakes, to avoid, i avoid, pitfall, watch out, erreurs frequentes, erreurs courantes, eviter, piege
ask_definition: >-
  what is, what s, whats, what are, mean, meaning, stand for, explain, define, definition, c est quoi, cest quoi,
  qu est ce que, qu est ce qu, veut dire, signifi*, expliqu*
ask_letter: >-
  write a letter, write the letter, write me a, write to, write them, write an, write a, draft, need a letter,
  letter template, letter to, ecrire une, ecrire un, ecrire a, ecrire au, ecrire aux, redig*, modele de,
  faire une lettre, faire un courrier, lettre pour, lettre de relance, a letter for me, une lettre de, a cover letter,
  a follow up letter
report_done: >-
  i did it, did that, finished, completed, sent it, c est fait, cest fait, l ai fait, j ai fini, j ai termine,
  c est envoye, l ai envoye, l ai envoyee, etape terminee, etape faite, done
negation: not, t, never, havent, didnt, dont, pas, jamais
state_deadline: >-
  deadline is, deadline to, deadline for, deadline of, deadline on, a deadline, my deadline, due date is, due on, due by,
  is due, have until, it by, it before, pay by, reply by, date limite est, date limite c est, date limite au,
  ma date limite, mon echeance, echeance est, echeance au, avant le, ai jusqu au
