// Whom to suggest to someone who has picked categories. Every point has a reason to show.

export const SUGGESTION_COUNT = 6;

const best = scored =>
  scored
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTION_COUNT);

/**
 * Stands (`{category, hasNewProduct}`) in a picked category, those with a new product
 * first. The categories take turns, so that a large one cannot crowd out the others.
 */
export function suggestStands(interests, stands) {
  const ranked = interests.map(category =>
    best(
      stands
        .filter(stand => stand.category === category)
        .map(stand => ({
          ...stand,
          score: stand.hasNewProduct ? 2 : 1,
          reason: {
            kind: stand.hasNewProduct ? 'newProduct' : 'category',
            categoryIds: [category],
          },
        })),
    ),
  );
  return Array.from({length: SUGGESTION_COUNT}, (_, turn) =>
    ranked.map(inCategory => inCategory[turn]),
  )
    .flat()
    .filter(Boolean)
    .slice(0, SUGGESTION_COUNT);
}

/** People (`{interests, standCategory}`): 2 for exhibiting in a picked category, 1 for each shared. */
export const suggestPeople = (interests, people) =>
  best(
    people.map(person => {
      const shared = interests.filter(id => person.interests.includes(id));
      const exhibits = interests.includes(person.standCategory);
      return {
        ...person,
        score: shared.length + (exhibits ? 2 : 0),
        reason: exhibits
          ? {kind: 'exhibits', categoryIds: [person.standCategory]}
          : {kind: 'shared', categoryIds: shared},
      };
    }),
  );
