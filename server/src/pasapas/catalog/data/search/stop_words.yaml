# `common` words are never ranked. `homographs` mean something else in the other language, and are dropped only
# from a text in the language that lists them.
en:
  common: >-
    a about actually after again all also am an and any anyone anything are as at be because been before being both
    but by can cannot cant could d did didn didnt do does doesn doesnt doing don dont even ever for from get gets
    getting go going got had has have haven havent having he hello her here hey hi him his how i if im in into is
    isn it its ive just know let like ll m may me might more much must my myself need needed needs no not now of ok
    okay on one only or our out please pls plz re really s said say says she should so some someone something sorry
    still such supposed t tell than thank thanks that the their them then there these they thing things this those
    to told too u up us ve very want wanted wants was we were what whats when where which while who why will with
    would yes yet you your
  homographs: location caution
fr:
  common: >-
    a ai alors apres as au aussi aux avais avait avant avec avez avoir avons besoin bien bjr bonjour bonsoir c ca
    ce cela ces cest cet cette chez comme comment d dans de des dit doit dois donc du elle elles en encore es est
    et ete etait etre eu faire fais fait faut il ils j jai je l la le les leur lui m ma mais me merci mes moi mon n
    ne non nos notre nous on ont ou oui par pas peut peux plait plus pour pourquoi pouvez puis qu quand que quel
    quelle quelles quels qui quoi s sa sais salut se ses si sommes sont suis sur svp t tous tout tres tu un une va
    vais veut veux viens vos votre voudrais vous y
  homographs: car son court but
