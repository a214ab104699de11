package demo

import "strings"

var breweryNameStems = strings.Split("Agarita,Alkali Draw,Anvil Cloud,Arroyo Seco,Axle Grease,Back Forty,Barn Swallow,Bent Spur,"+
	"Big Sky Cistern,Black Gumbo,Blind Salamander,Bluestem,Bobwhite,Bois d’Arc,Boot Jack,Box Canyon,Brass Armadillo,Broken Windmill,"+
	"Buckboard,Burr Oak,Cactus Wren,Canebrake,Caprock Echo,Cattle Guard,Cenizo,Chachalaca,Chalk Bluff,Chuckwagon,Cicada Song,"+
	"Cinco Ríos,Clay Pigeon,Coal Oil,Copper Kettle Creek,Cotton Gin,Coyote Moon,Crooked Fence,Cross Timbers,Cypress Knee,Dance Hall,"+
	"Dewberry,Dinner Bell,Dogtrot,Dos Hermanas,Double Yoke,Dry Gulch,Dust Devil,Eight Track,El Farolito,Evening Primrose,Fandango Flats,"+
	"Feed Sack,Fiddler Crab,Firewheel Forge,First Frost,Flint Knapper,Fossil Rim Road,Four O’Clock,Frogmouth,Gaslamp Gully,Ghost Light,"+
	"Golden Cheek,Gravel Bar,Green Jay,Gristmill Bend,Gully Washer,Hackberry,Half Hitch,Harvest Mouse,Hat Brim,Heat Lightning,High Lonesome,"+
	"Hitching Rail,Honey Mesquite,Horned Toad,Hot Tin Roof,Huisache,Icehouse Row,Indigo Bunting,Iron Skillet,Jackrabbit Run,Javelina Junction,"+
	"Jetty Rock,June Bug,Juniper Gap,Kettle Pond,Kickapoo Cave,Kingfisher Ford,Kolache Corner,La Lechuza,Lantana,Last Ferry,Laughing Gull,"+
	"Lazy Lariat,Leaning Silo,Lightning Whelk,Limestone Ledge,Little Bluff,Loblolly,Lock & Lasso,Lone Heron,Long Porch,Lost Mule,"+
	"Lucky Penny,Madrone,Mayhaw,Mercantile,Midnight Freight,Mile Marker,Mockingbird Wire,Monarch Flyway,Mud Dauber,Mule Deer,Muscadine,"+
	"Neon Cactus,Night Heron,Nine Band,Nopalito,Ocotillo,Old Trestle,Open Range,Oxbow Bend,Oyster Reef,Painted Church,Paisano Pass,"+
	"Paper Moon,Peach Stand,Pelican Spit,Persimmon Gap,Piney Knot,Pole Barn,Possum Trot,Post Oak Union,Prairie Chicken,Prickly Poppy,"+
	"Pump Jack,Quarry Swim,Rain Lily,Rambling Rose,Red Caboose,Redbud Ridge,Resaca,Ringtail,River Otter,Roadrunner Relay,Rope Swing,"+
	"Roseate,Rusty Hinge,Saddle Blanket,Sand Dollar,Sandhill,Sawtooth,Schönes Tal,Scissortail,Screen Door,Sea Oats,Second Wind,"+
	"Shade Tree,Shortgrass,Shrimp Boat,Sideoats,Silver Concho,Six Shutters,Sleeper Car,Slow Current,Smokehouse Lane,Soapberry,Sotol,"+
	"South Fork Ferry,Spanish Dagger,Spindle & Spoke,Split Rail,Spring Lizard,Stagecoach Stop,Steel Guitar,Stock Tank,Storm Cellar,"+
	"Sugar Sand,Sunday House,Sweetgum,Switchback,Tailgate,Tall Grass,Tarpon Moon,Ten Gallon,Third Coast Current,Three Wells,Thunderhead,"+
	"Tin Lizzie,Tumbleweed Post,Turkey Track,Two Step,Uncle Otto’s,Vaquero Viejo,Verbena,Wagon Rut,Water Tower,Weathervane,Whippoorwill,"+
	"Whistle Stop,White Wing,Whooping Crane,Wild Plum,Wind Gap,Winecup,Wire Road,Yaupon,Yellow Slicker,Yucca Moth,Zephyr Hill,"+
	"Adobe Wall,Apple Crate,Bandana,Bat Bridge,Bell Tower,Blue Lacy,Brick Kiln,Camp Kettle,Cane Pole,Cedar Chopper,Cloudburst,Corn Crib", ",")

var breweryNameSuffixes = []string{
	"Brewing", "Brewing", "Brewing Co.", "Brewing Company", "Brewery", "Beer Co.", "Aleworks", "Brewhouse", "Beer Works", "Barrel House",
}

var streetNames = []string{
	"Main St", "Commerce St", "Depot St", "Market St", "Mill St", "Industrial Blvd", "Railroad Ave", "Cypress St",
	"Live Oak St", "Warehouse Row", "Pecan St", "Foundry Ln", "Mesquite Dr", "Union Ave",
}

var specialties = []string{
	"Czech-style lagers poured slow", "Hazy and West Coast IPAs", "German classics brewed by the book", "Barrel-aged stouts and porters",
	"Mixed-culture ales made with Texas fruit", "Mexican-style lagers and aguas frescas", "English cask ales", "Small batches that change weekly",
	"Belgian-inspired ales", "Easygoing blondes and ambers from Texas-grown grain",
}

var settings = []string{
	"in a restored cotton warehouse", "in a former tire shop", "beside the old rail depot", "under a grove of live oaks",
	"in a 1920s bottling plant", "in a family-built tin barn", "a block from the square", "in a bright, plant-filled taproom",
}

var attractions = []string{
	"Food trucks park out front on weekends.", "Dogs and kids are welcome on the patio.", "Tours leave on Saturday afternoons.",
	"There is live music most Fridays.", "The kitchen makes its own pretzels and sausage.", "Trivia night fills up early.",
	"House root beer is always on for the driver.",
}

var weeklyHours = []string{
	`{"mon":[],"tue":[{"open":"16:00","close":"21:00"}],"wed":[{"open":"16:00","close":"21:00"}],"thu":[{"open":"16:00","close":"22:00"}],` +
		`"fri":[{"open":"14:00","close":"23:00"}],"sat":[{"open":"11:00","close":"23:00"}],"sun":[{"open":"12:00","close":"19:00"}]}`,
	`{"mon":[{"open":"09:00","close":"22:00"}],"tue":[{"open":"09:00","close":"22:00"}],"wed":[{"open":"09:00","close":"22:00"}],` +
		`"thu":[{"open":"09:00","close":"22:00"}],"fri":[{"open":"09:00","close":"00:00"}],"sat":[{"open":"09:00","close":"00:00"}],` +
		`"sun":[{"open":"10:00","close":"21:00"}]}`,
	`{"mon":[{"open":"11:00","close":"22:00"}],"tue":[{"open":"11:00","close":"22:00"}],"wed":[{"open":"11:00","close":"22:00"}],` +
		`"thu":[{"open":"11:00","close":"22:00"}],"fri":[{"open":"11:00","close":"02:00"}],"sat":[{"open":"10:00","close":"22:00"}],` +
		`"sun":[{"open":"12:00","close":"20:00"}]}`,
	`{"mon":[],"tue":[],"wed":[],"thu":[{"open":"11:00","close":"14:00"},{"open":"17:00","close":"21:00"}],` +
		`"fri":[{"open":"11:00","close":"14:00"},{"open":"17:00","close":"22:00"}],"sat":[{"open":"10:00","close":"18:00"}],` +
		`"sun":[{"open":"12:00","close":"18:00"}]}`,
}

var visitorNames = strings.Split("Marisol,Dev P.,hopsalong,Tex Lager,June B.,Okafor,Saison Sam,Linh,Big Walt,Priya,Cody R.,Ximena,"+
	"Roadtrip Rae,Theo,Maggie Mae,Andrés,Kenji,Dottie,Lamar,Noor,Hill Country Hal,Bea,Tomás,Yolanda,Gus,Imani,Panhandle Pat,Wren,Omar,Cece", ",")
