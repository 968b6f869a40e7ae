/** Home's cards that React renders again while `act` runs, by their sensors' names. */
export async function cardsRenderedBy(page, act) {
  const watch = await page.evaluateHandle(() => {
    const cards = [...document.querySelectorAll('[data-testid=card]')];
    // React gives an element new props each time that it renders it.
    const key = Object.keys(cards[0]).find(each => each.startsWith('__reactProps'));
    return cards.map(card => ({ card, key, props: card[key] }));
  });
  await act();
  return watch.evaluate(cards =>
    cards
      .filter(({ card, key, props }) => !card.isConnected || card[key] !== props)
      .map(({ card }) => card.ariaLabel.split(',')[0]),
  );
}
