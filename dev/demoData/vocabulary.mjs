function splitList(text) {
  return text.trim().split(/\s*,\s*/);
}

export const BRAND_NAMES = splitList(`
  Al Bahar, Al Fanous, Al Nakheel, Almond Tree, Amber, Anchor, Banyan, Basil,
  Bosphorus, Brass Kettle, Caravan, Cardamom, Casa Peña, Charcoal, Cinnamon,
  Coral, Corner, Crescent, Desert Rose, Driftwood, Ember, Falcon, Fig Tree,
  Ginger, Golden Fork, Green Chilli, Indigo, Jasmine, Juniper, Lemongrass,
  Little Manila, Lotus, Malabar, Mango, Monsoon, Oasis, Old Mill, Papaya, Pearl,
  Pomegranate, Red Pepper, Sandpiper, São Bento, Sesame, Silver Spoon, Sumac,
  Tamarind, Two Brothers, Wild Thyme, Zaatar
`);

export const CONTACT_NAMES = splitList(`
  Aisha Rahman, Arjun Menon, Bilal Farooq, Carmen Ortega, Chen Wei, Dina Fawzi,
  Emre Yıldız, Fatima Noor, George Mathew, Hassan Darwish, Irene Santos,
  Joseph Kamau, Lina Barakat, Marco Bellini, Noura Saeed, Priya Raman,
  Rashid Salem, Sunita Gurung, Yasmin Adel, Zoë Martin
`);

export const CONTACT_ROLES = splitList(`
  Head chef, Kitchen manager, Owner, Restaurant manager, Shift supervisor
`);

/** Each entry of `trapLabels` lists the possible labels of one trap. */
export const BUSINESS_SIZES = [
  {
    kinds: splitList(`
      Bakery, Burgers, Café, Cafeteria, Coffee House, Deli, Dumplings, Falafel,
      Pâtisserie, Pizzeria, Shawarma, Sweets
    `),
    capacitiesL: [100, 150, 200, 250, 350],
    trapLabels: [['Main kitchen', 'Under sink', 'Back yard']],
  },
  {
    kinds: splitList(`
      Biryani House, Bistro, Diner, Grill, Restaurant, Rotisserie, Seafood,
      Steakhouse
    `),
    capacitiesL: [250, 350, 500, 750],
    trapLabels: [
      ['Main kitchen'],
      ['Dishwash area', 'Grill line', 'Back yard'],
    ],
  },
  {
    kinds: ['Catering', 'Hotel'],
    capacitiesL: [500, 750, 1000],
    trapLabels: [
      ['Main kitchen'],
      ['Dishwash area', 'Staff canteen'],
      ['Yard interceptor', 'Basement interceptor'],
    ],
  },
];
