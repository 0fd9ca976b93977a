.cover,
.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 10;
  border-radius: 16px;
  object-fit: cover;
}

.cover.rings {
  background:
    url('icon.svg') center / 72px no-repeat,
    radial-gradient(circle, #ffffff1f 24%, #ffffff14 0 46%, #ffffff0a 0 70%, transparent 0),
    linear-gradient(45deg, #123b94, #4c9bff);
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
  background: color-mix(in srgb, currentColor var(--tint), var(--card));
  color: var(--accent);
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

.stores {
  margin-top: 16px;
  text-align: center;
}

.empty-state {
  margin-top: 32px;
  padding: 32px 24px 24px;
  border: 1px dashed var(--border);
  border-radius: 24px;
  text-align: center;
}
