const NAMES_BY_LANGUAGE = {
  en: `aaron abigail adam alan albert alex alexander alexandra alice alicia alison amanda amber amelia amy andrea andrew angela ann
    anna anne anthony ashley ava barbara ben benjamin beth betty bill bob brandon brenda brian bruce caleb carl carol caroline
    catherine charles charlie charlotte chloe chris christina christine christopher claire colin connor cynthia dan daniel danielle
    dave david deborah debra dennis diana diane donald donna dorothy dylan ed edward eleanor elijah elizabeth ella ellen ellie emily
    emma eric erin ethan evelyn fiona frances fred gary gemma grace greg gregory hannah harry heather helen holly ian isaac isabella
    isla ivy jack jacob jake jane janet jason jeff jeffrey jen jennifer jenny jeremy jess jessica jill jim joan joanna joe john
    jonathan josh joshua joyce judith judy julia julie june justin karen kate katherine kathleen katie keith ken kenneth kevin kimberly
    kyle larry laura lauren leah liam lily linda lisa liz louise lucy luke madison margaret mark mary matt matthew maya megan melissa
    mia michael michelle mike molly nancy natalie nathan neil nicholas nick nicole noah olivia pamela patricia patrick paul peter philip
    rachel rebecca richard rob robert roger ronald ruth sally sam samantha samuel sandra sara sarah sean sharon sophia sophie
    stephanie stephen steve steven sue susan tim timothy tina tom tony victoria william zachary zoe`,
  de: `andreas anja anke bernd birgit brigitte christian christoph claudia dieter dirk elke erika felix finn florian gabriele gerhard
    gisela hanna hans heike heinz helga helmut horst ingrid jan jana jens jochen johanna johannes jonas jorg josef jurgen kai karin karl
    katharina kathrin katja katrin kerstin klaus lara lars lea lena leonie lukas manfred manuela marion markus martina matthias max
    maximilian melanie moritz monika nadine niklas nina petra philipp rainer ralf renate sabine sebastian silke simone stefan stefanie
    susanne sven tanja thorsten tobias ulrike ursula ute uwe volker wolfgang`,
  fr: `alain alexandre amelie antoine aurelie aurore baptiste benoit camille cecile celine chantal christophe clemence
    delphine didier dominique elise elodie emilie emmanuel etienne fabien florence francois francoise frederic gilles guillaume helene
    hugo isabelle jacqueline jacques jean jeanne jerome julien juliette laetitia louis luc lucie manon marc margaux marie marine
    mathilde maxime monique nathalie nicolas oceane olivier pauline philippe pierre quentin romain sandrine sebastien stephane sylvie
    theo thierry valerie veronique virginie xavier yann yves`,
  es: `adrian adriana alba alberto alejandra alejandro alvaro ana andres angel antonio beatriz camila carla carlos carmen carolina
    cristina daniela diego dolores eduardo elena enrique eva fernando francisco gabriel gabriela guadalupe ignacio ines irene isabel
    javier jesus joaquin jorge jose juan lucia luis luisa manuel marcos maria mario marta mateo miguel monica natalia nuria oscar pablo
    paula pedro pilar rafael raquel raul ricardo roberto rocio rosa ruben sergio silvia sofia teresa valentina valeria victor`,
  pt: `aline bruna bruno caio catarina diogo fabio felipe fernanda filipa francisca goncalo guilherme gustavo helena joana joao juliana
    larissa leonardo leonor leticia lucas luiz marcelo marcia margarida mariana matheus nuno paulo renata rita rodrigo rui thiago tiago
    vanessa vitor`,
  other: `agnieszka ahmed aisha alessandro amit anders anil astrid chiara davide elsa erik ewa fatima federica francesca francesco
    giovanni giulia giuseppe hiroshi ivan jakub jeroen joris katarzyna krzysztof lorenzo luca magdalena malgorzata marco marek matteo
    mehmet mohammed nils olga omar paolo pawel pieter piotr priya rahul raj sanne tomasz yuki александр алексеи анна андреи дмитрии
    екатерина елена иван ирина мария михаил наталья ольга сергеи татьяна`,
};

/**
 * Common first names, spelled as `buildTermKey` returns them. Those that are equally common as last
 * names (James, Martin, Thomas) are omitted, since they are no evidence of name order.
 */
export const COMMON_FIRST_NAMES: ReadonlySet<string> = new Set(
  Object.values(NAMES_BY_LANGUAGE).join(' ').split(/\s+/),
);
