plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.android)
    alias(libs.plugins.kotlin.compose)
}

android {
    namespace = "app.staka.watch"
    compileSdk = 36

    defaultConfig {
        // The data layer connects only apps with the same ID and signing key.
        applicationId = "app.staka.tracker"
        minSdk = 30
        targetSdk = 36
        // Google Play needs a code that no phone build has.
        versionCode = 1_000_001
        versionName = "1.0.0"
    }

    signingConfigs {
        getByName("debug") {
            // `npx expo prebuild` generates this key for the phone app.
            storeFile = rootProject.file("../../android/app/debug.keystore")
        }
    }

    buildTypes {
        release {
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro")
        }
    }

    buildFeatures {
        compose = true
    }
}

kotlin {
    jvmToolchain(17)
}

dependencies {
    implementation(project(":core"))
    implementation(libs.activity.compose)
    implementation(libs.compose.foundation)
    implementation(libs.core.ktx)
    implementation(libs.coroutines.android)
    implementation(libs.coroutines.guava)
    implementation(libs.coroutines.play.services)
    implementation(libs.health.services)
    implementation(libs.lifecycle.service)
    implementation(libs.play.services.wearable)
    implementation(libs.wear)
    implementation(libs.wear.compose.foundation)
    implementation(libs.wear.compose.material3)
    implementation(libs.wear.ongoing)
}
