/** Much-resold makers that sell many products, so that their name alone prices nothing. */
export const BRANDS = `
    Abercrombie & Fitch, Adidas, Allen Edmonds, American Eagle, Ann Taylor, Anthropologie, Arc'teryx, Armani, Asics,
    Athleta, Balenciaga, Banana Republic, Barbour, Birkenstock, Brooks Brothers, Burberry, Calvin Klein, Canada Goose,
    Carhartt, Champion, Chanel, Clarks, Coach, Cole Haan, Columbia, Converse, Crocs, Dansko, Dickies, Diesel, Dior,
    Dolce & Gabbana, Dooney & Bourke, Dr. Martens, Eddie Bauer, Eileen Fisher, Fendi, Filson, Fjällräven, Fossil,
    Free People, Frye, Gap, Gucci, Gunne Sax, Harley-Davidson, Helly Hansen, Hermès, Hoka, Hollister, Hugo Boss,
    J.Crew, JanSport, Johnny Was, Kate Spade, L.L.Bean, LL Bean, Lacoste, Lands' End, Levi's, Lilly Pulitzer,
    Longchamp, Louis Vuitton, Lucky Brand, Lululemon, Madewell, Marc Jacobs, Merrell, Michael Kors, Moncler,
    New Balance, Nike, Air Jordan, Oakley, Old Navy, Patagonia, Pendleton, Polo Ralph Lauren, Prada, Puma,
    Ralph Lauren, Ray-Ban, Red Wing, Reebok, Samsonite, Skechers, Stetson, Steve Madden, Stone Island, Stüssy,
    Supreme, The North Face, Timberland, Tommy Bahama, Tommy Hilfiger, Tory Burch, True Religion, Tumi, UGG,
    Under Armour, Uniqlo, Vans, Vera Bradley, Versace, Victoria's Secret, Vineyard Vines, Woolrich, Wrangler, Zara,

    Bulova, Cartier, Casio, Citizen, David Yurman, James Avery, Kendra Scott, Omega, Pandora, Rolex, Seiko,
    Swarovski, Swatch, TAG Heuer, Tiffany, Tiffany & Co, Timex,

    Acer, Amazon, Apple, Asus, Atari, Audio-Technica, Bang & Olufsen, Bose, Brother, Canon, Dell, Denon, DJI, Epson,
    Fitbit, Fujifilm, Garmin, Google, GoPro, Harman Kardon, Hewlett-Packard, HP, IBM, JBL, JVC, Kenwood, Kodak, Leica,
    Lenovo, LG, Logitech, Magnavox, Marantz, Microsoft, Minolta, Motorola, Nikon, Nintendo, Nokia, Nvidia, Olympus,
    Panasonic, Pentax, Philips, Pioneer, PlayStation, Polaroid, Samsung, Sega, Sennheiser, Sonos, Sony, Technics,
    Texas Instruments, Toshiba, Western Digital, Xbox, Yashica,

    All-Clad, Anchor Hocking, Breville, Corning Ware, CorningWare, Crate & Barrel, Cuisinart, Cutco, Dyson, Fenton,
    Fiestaware, Fire-King, Hamilton Beach, Henckels, Herman Miller, Hudson's Bay, IKEA, Keurig, KitchenAid,
    Le Creuset, Lenox, Lladró, Lodge, Longaberger, Noritake, Pampered Chef, Pottery Barn, Pyrex, Royal Albert,
    Royal Doulton, Singer, Smith-Corona, Staub, Tupperware, Villeroy & Boch, Vitamix, Waterford, Wedgwood,
    Williams Sonoma, Wüsthof, Zojirushi, Zwilling,

    American Girl, Bandai, Barbie, Cabbage Patch, Disney,
    Fisher-Price, Funko, Funko Pop, Hasbro, Hot Wheels, Jellycat, LEGO, Lionel,
    Little Tikes, Matchbox, Mattel, Melissa & Doug, Milton Bradley, Nerf, Parker Brothers, Playmobil, Pokémon,
    Star Wars, Tonka, Topps, Upper Deck,

    Black & Decker, Bosch, Craftsman, DeWalt, Dremel, Fluke, Klein Tools, Leatherman, Makita, Milwaukee,
    Porter-Cable, Ryobi, Snap-on, Stanley, Starrett,

    Abu Garcia, Callaway, Coleman, Daiwa, Fender, Gibson, Korg, Osprey, Ping, Rawlings, Roland, Schwinn,
    Scotty Cameron, Shimano, Shure, TaylorMade, Titleist, Wilson, Yamaha, Yeti`
    .trim()
    .split(/,\s+/);
