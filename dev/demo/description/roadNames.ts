// A generated street or lane is named with one prefix and one subject.

export interface NameParts {
  prefixes: string[];
  subjects: string[];
}

// prettier-ignore
export const STREET_NAMES: NameParts = {
  prefixes: ['Rue', 'Rue', 'Rue', 'Allée'],
  subjects: [
    'des Tilleuls', 'des Acacias', 'des Lilas', 'des Glycines', 'des Charmes', 'des Peupliers', 'des Camélias',
    'des Écoles', 'du Stade', 'du Lavoir', 'du Pressoir', 'du Four', 'du Château', 'du Presbytère', 'de la Mairie',
    'de l’Église', 'de la Poste', 'de la Paix', 'de la Libération', 'de la République', 'de Verdun', 'du 8 Mai 1945',
    'des Tisserands', 'des Cordiers', 'des Sabotiers', 'des Potiers', 'des Mésanges', 'des Hirondelles', 'des Jardins',
    'Victor Hugo', 'Pasteur', 'Jean Moulin', 'Jules Ferry', 'Marie Curie', 'George Sand', 'Émile Zola', 'Jules Verne',
    'Ambroise Paré', 'Joachim du Bellay', 'Claude Debussy', 'Camille Claudel', 'Louise Michel', 'Jacques Prévert',
  ],
};

// prettier-ignore
export const LANE_NAMES: NameParts = {
  prefixes: ['Route', 'Chemin'],
  subjects: [
    'de la Haie', 'de la Touche', 'de la Bretonnière', 'de la Guérinière', 'de la Morinière', 'de la Rousselière',
    'de la Chesnaie', 'de la Saulaie', 'de la Métairie', 'de la Garenne', 'de la Motte', 'de la Grange', 'de l’Épinay',
    'du Plessis', 'du Breil', 'du Tertre', 'du Gué', 'du Bois Joli', 'du Grand Pré', 'du Chêne Vert', 'du Calvaire',
    'des Aulnais', 'des Noës', 'des Genêts', 'des Closeaux', 'des Rochettes', 'de Bel-Air', 'de Beauchêne',
  ],
};
