// Words in English, German, French, Spanish, Portuguese, Italian, Dutch, the Nordic languages,
// Polish and Czech, written without case, accents or spaces.

const words = (list: string): Set<string> => new Set(list.trim().split(/\s+/));

/** Alone, these head the names. Before another word, as in "Player weight", they add nothing. */
export const PEOPLE = words(`
  athlete athletes player players student students lifter member client participant subject person
  athlet athletin spieler spielerin sportler joueur joueuse atleta deportista jugador jugadora
  jogador giocatore speler atleet spelare spiller pelaaja zawodnik hrac`);

export const HEADINGS = {
  name: words(`
    ${[...PEOPLE].join(' ')} name names fullname displayname firstandlastname firstlast
    nameandsurname vorundnachname nom nomcomplet nometprenom prenomnom nombre nombrecompleto
    nombreyapellido nombreyapellidos nome nomecompleto nomeecognome nominativo naam volledigenaam
    namn navn nimi imieinazwisko jmeno`),
  surnameFirst: words(`
    lastfirst namelastfirst lastnamefirstname surnamefirstname namevorname nachnamevorname
    nomprenom apellidosnombre apellidosynombre cognomenome cognomeenome`),
  firstName: words(`
    first firstname firstnames fname givenname givennames forename forenames vorname prenom nombres
    primeironome voornaam fornamn fornavn etunimi imie`),
  middleName: words('middle middlename tussenvoegsel'),
  lastName: words(`
    last lastname lname surname familyname nachname familienname nomdefamille apellido apellidos
    primerapellido segundoapellido apellido1 apellido2 sobrenome apelido cognome achternaam
    efternamn efternavn etternavn sukunimi nazwisko prijmeni`),
  bodyMass: words(`
    bodymass mass weight bodyweight bodywt bw bm wt gewicht korpergewicht koerpergewicht
    korpermasse masse poids poidsdecorps poidscorporel massecorporelle peso pesocorporal masa
    masacorporal massa massacorporal pesocorporeo massacorporea lichaamsgewicht vikt kroppsvikt
    vekt vaegt paino waga masaciala vaha hmotnost`),
  unit: words('unit units weightunit massunit einheit unite unidad unidade unita eenheid'),
  birth: words(`
    birthyear yearofbirth yearborn yob born birth birthdate dateofbirth dob birthday geburtsjahr
    jahrgang geburtsdatum gebdatum geburtstag geboren naissance anneedenaissance datedenaissance
    nele neele nacimiento anodenacimiento anonacimiento fechadenacimiento fechanacimiento
    nascimento anodenascimento datadenascimento nascita annodinascita datadinascita geboortejaar
    geboortedatum fodelsear fodelsedatum fodd fodselsar fodselsdato fodt syntymavuosi syntymaaika
    rokurodzenia dataurodzenia roknarozeni datumnarozeni`),
  /** May as well be a school year or a season, so its cells decide. */
  year: words('year yr jahr annee ano anno jaar ar vuosi rok'),
  groups: words(`
    group groups groupname team teams teamname squad class agegroup gruppe mannschaft kader groupe
    equipe grupo equipo equipa turma gruppo squadra groep ploeg grupp lag hold ryhma joukkue grupa
    druzyna skupina tym`),
  notes: words(`
    notes note comment comments remarks notiz notizen bemerkung bemerkungen remarques commentaire
    commentaires notas observaciones observacoes opmerkingen anteckningar kommentar uwagi poznamka`),
};

/** Words of a heading that do not change what it names. */
export const FILLERS = words(`
  s in en em the your current optional required yyyy yy mm dd tt jjjj jj gg aaaa`);

export const KILOGRAMS = words('kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes');
export const POUNDS = words('lb lbs pound pounds libras livres #');

/** Hints that an unknown heading is about body mass or birth. */
export const NEARLY = {
  bodyMass: /weight|mass|gewicht|poids|peso/,
  birth: /birth|geburt|naissance|nacim|nasci|geboorte/,
};

/** What people put in a cell to say that they do not know. */
export const UNKNOWN = words(
  '- -- – — . ? ?? n/a n.a. na #n/a nan null none unknown tbc tbd k.a. n/d',
);

/** What a total counts, or a subheading names. */
export const COLLECTIVES = words(`
  rows records team squad men women boys girls seniors juniors reserves forwards backs goalkeepers
  defenders midfielders`);

export const SUMMARIES = words(`
  total totals subtotal grandtotal sum average averages avg mean median count minimum
  maximum gesamt summe durchschnitt mittelwert anzahl moyenne promedio media totale totaal
  gemiddelde totalt summa yhteensa razem srednia celkem`);
