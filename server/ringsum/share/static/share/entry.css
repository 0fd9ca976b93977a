.cover,
.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 10;
  border-radius: 16px;
  object-fit: cover;
}

.cover {
  background:
    radial-gradient(circle, #ffffffd9 6%, #ffffff38 0 24%, #ffffff1f 0 46%, #ffffff0f 0 70%, #0000 0),
    linear-gradient(45deg, var(--cover-colors, #123b94, #4c9bff));
}

.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  border-radius: 16px;
  scroll-snap-type: x mandatory;
}

.gallery img {
  flex: 1 0 88%;
  min-width: 0;
  scroll-snap-align: center;
}

.badge {
  display: inline-block;
  margin: 16px 0 -8px;
  padding: 3px 10px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 600;
}

.facts {
  padding-block: 4px;
}

.facts div {
  display: grid;
  grid-template-columns: 4.5rem 1fr;
  align-items: baseline;
  gap: 12px;
  padding: 12px 0;
}

.facts div + div {
  border-top: 1px solid var(--border);
}

.facts dt,
.facts small {
  display: block;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 400;
}

.facts dd {
  margin: 0;
  font-weight: 600;
  text-wrap: balance;
}

@media (width < 22.5rem) {
  .facts div {
    display: block;
  }
}

/* Stays in reach while a long description scrolls. */
main > .button {
  position: sticky;
  bottom: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}

.actions .button {
  flex: 1 1 auto;
  width: auto;
}

[data-category='concert'] {
  --tone: light-dark(#6d35d6, #b99bff);
  --cover-colors: #4318b8, #b04bf0;
}

[data-category='cinema'] {
  --tone: light-dark(#c2243f, #ff8fa0);
  --cover-colors: #8e1038, #f7634f;
}

[data-category='exhibition'] {
  --tone: light-dark(#0b6f82, #5ccfe3);
  --cover-colors: #08506b, #21bfb2;
}

[data-category='fleamarket'] {
  --tone: light-dark(#9a5200, #ffb85c);
  --cover-colors: #b8480a, #fbb13c;
}

[data-category='family'] {
  --tone: light-dark(#1f7236, #74d68d);
  --cover-colors: #13693f, #8acb3f;
}

[data-category='nightlife'] {
  --tone: light-dark(#b01f8a, #f58ad8);
  --cover-colors: #2b1170, #ee3d9f;
}
